import { useServices } from '@/context/ServicesContext';
import type { Region } from '@/services/device';

export function useRegion(): Region {
  return useServices().device.getRegion();
}
