import type { ConnectedController, ConnectionState } from '../services/ecu/connectionStore';
import { useLinkedDeviceQuery } from './useLinkedDeviceQuery';
import { useServices } from './useServices';
import { useStore } from './useStore';

export function useConnection<Selection>(select: (state: ConnectionState) => Selection) {
  return useStore(useServices().connection.store, select);
}

/** Null while no controller is connected. */
export function useController(): ConnectedController | null {
  return useConnection((state) => state.controller);
}

/** The linked controller as of its last connection. */
export function useLinkedDevice() {
  const { findDevice } = useServices().controllerRegistry;
  return useLinkedDeviceQuery(['devices'], findDevice).data ?? null;
}
