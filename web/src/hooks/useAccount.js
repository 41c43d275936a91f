import { createContext, useContext } from 'react';

export const AccountContext = createContext(null);

/** Returns `{ member, workspace, isAdmin }` of the signed-in member. */
export function useAccount() {
  const account = useContext(AccountContext);
  return { ...account, isAdmin: account.member.role === 'admin' };
}
