import {
  createContext,
  type ReactElement,
  type ReactNode,
  useState,
} from 'react';
import {useStore} from 'zustand';
import type {Account} from '../services/account/Account';
import type {Services} from '../services/createServices';

export const ServicesContext = createContext<Services | null>(null);
export const AccountContext = createContext<Account | null>(null);

interface ServicesProviderProps {
  /** The caller starts and stops them. */
  services: Services;
  children: ReactNode;
}

export function ServicesProvider({
  services,
  children,
}: ServicesProviderProps): ReactElement {
  const currentAccount = useStore(services.session.store, session =>
    session.status === 'signedIn' ? session.account : null,
  );
  // The closed account stays readable, because its screens may render while they unmount.
  const [account, setAccount] = useState(currentAccount);
  if (currentAccount && currentAccount !== account) {
    setAccount(currentAccount);
  }
  return (
    <ServicesContext value={services}>
      <AccountContext value={account}>{children}</AccountContext>
    </ServicesContext>
  );
}
