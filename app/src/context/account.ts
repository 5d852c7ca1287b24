import { createContext } from 'react';
import type { AccountStores } from '../stores/account-stores';
import { useProvided } from './use-provided';

export const AccountContext = createContext<AccountStores | null>(null);

export function useAccountStores(): AccountStores {
  return useProvided(AccountContext);
}
