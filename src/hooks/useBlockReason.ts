import type { BlockReason, GuardedOperation } from '../domain/guards/guards';
import { useServices } from './useServices';
import { useExternalValue } from './useStore';

/** Why `operation` cannot start now, or null. For display: the service checks again when it runs. */
export function useBlockReason(operation: GuardedOperation): BlockReason | null {
  const { guards } = useServices();
  return useExternalValue(guards.onInputChange, () => guards.getBlockReason(operation));
}

/** False while no controller is connected. */
export function useIsFirmwareUnsupported(): boolean {
  return useBlockReason('read') === 'firmwareUnsupported';
}
