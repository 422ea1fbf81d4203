import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, useEffect, useState, type ReactNode } from 'react';
import type { User } from '../api/generated/types.gen';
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
  user: User;
  children: ReactNode;
}

/** Runs the services of one account for as long as it is mounted. Key it by `user.id`. */
export function AccountServicesProvider({
  user,
  children,
}: AccountServicesProviderProps) {
  const appServices = useAppServices();
  const [initialUser] = useState(user);
  const [services, setServices] = useState<AccountServices | null>(null);

  useEffect(() => {
    const accountServices = createAccountServices(appServices, initialUser);
    setServices(accountServices);
    return () => accountServices.dispose();
  }, [appServices, initialUser]);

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
