import { createContext } from 'react';
import type { AppServices } from '../services/createAppServices';
import type { PlatformServices } from '../services/platform/PlatformServices';
import { useRequiredContext } from './useRequiredContext';

export const AppServicesContext = createContext<AppServices | null>(null);

export function useAppServices(): AppServices {
  return useRequiredContext(AppServicesContext, 'AppServicesContext');
}

export function usePlatform(): PlatformServices {
  return useAppServices().platform;
}
