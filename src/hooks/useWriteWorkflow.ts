import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import type { MapWriteSource } from '../domain/fuelMap';
import { useServices } from './useServices';

/** Runs the write workflow for `request`, which must keep its identity between renders. */
export function useWriteWorkflow(request: MapWriteSource) {
  const { createWriteWorkflow } = useServices();
  const workflow = useMemo(() => createWriteWorkflow(request), [createWriteWorkflow, request]);
  useEffect(() => workflow.start(), [workflow]);
  return { workflow, state: useStore(workflow.store) };
}
