import { useQuery } from '@tanstack/react-query';
import { useServices } from './useServices';

/** Every saved map, most recently saved first. */
export function useFuelMaps() {
  const { fuelMaps } = useServices().repositories;
  return useQuery({ queryKey: ['fuelMaps', 'list'], queryFn: fuelMaps.list });
}
