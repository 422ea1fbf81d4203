import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, useEffect, useState, type ReactNode } from 'react';
import {
  createAccountServices,
  type AccountServices,
} from '../services/createAccountServices';
import { useAppServices } from './AppServicesContext';
import { useRequiredContext } from './useRequiredContext';

export const AccountServicesContext = createContext<AccountServices | null>(
  null,
);

interface AccountServicesProviderProps {
  userId: string;
  children: ReactNode;
}

/** Runs the services of one account for as long as it is mounted. */
export function AccountServicesProvider({
  userId,
  children,
}: AccountServicesProviderProps) {
  const appServices = useAppServices();
  const [services, setServices] = useState<AccountServices | null>(null);

  useEffect(() => {
    const accountServices = createAccountServices(appServices, userId);
    setServices(accountServices);
    return () => accountServices.dispose();
  }, [appServices, userId]);

  if (!services) return null;
  return (
    <AccountServicesContext value={services}>
      <QueryClientProvider client={services.queryClient}>
        {children}
      </QueryClientProvider>
    </AccountServicesContext>
  );
}

export function useAccountServices(): AccountServices {
  return useRequiredContext(AccountServicesContext, 'AccountServicesContext');
}
