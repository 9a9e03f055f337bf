import { useEffect, useMemo } from 'react';
import type { MapWriteSource } from '../../domain/fuelMap/fuelMap';
import type { WriteWorkflow } from '../../services/fuelMap/write/writeWorkflow';
import { useServices } from '../../hooks/useServices';

/** Runs the write workflow for `request`, which must keep its identity between renders. */
export function useWriteWorkflow(request: MapWriteSource): WriteWorkflow {
  const { createWriteWorkflow } = useServices();
  const workflow = useMemo(() => createWriteWorkflow(request), [createWriteWorkflow, request]);
  useEffect(() => workflow.start(), [workflow]);
  return workflow;
}
