import { createContext } from 'react';

import { useRequiredContext } from '../hooks/useRequiredContext';
import type { DeviceServices } from '../services/device/DeviceServices';

export const ServicesContext = createContext<DeviceServices | null>(null);

export function useServices(): DeviceServices {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}
