import { Navigate, Outlet, useLocation } from 'react-router';
import QueryState from '../components/QueryState.jsx';
import { AccountContext, useAccount } from '../hooks/useAccount.js';
import { useGetAccountQuery } from '../services/accountApi.js';

export function RequireAccount({ children }) {
  const { pathname, search } = useLocation();
  const query = useGetAccountQuery(undefined, { refetchOnFocus: true });
  if (query.data === null) return <Navigate to="/sign-in" replace state={{ returnPath: pathname + search }} />;
  return (
    <QueryState query={query}>
      {(account) => (
        <AccountContext key={account.member.id} value={account}>
          {children}
        </AccountContext>
      )}
    </QueryState>
  );
}

export function RequireAdmin() {
  return useAccount().isAdmin ? <Outlet /> : <HomeRedirect />;
}

export function HomeRedirect() {
  return <Navigate to="/overview" replace />;
}
