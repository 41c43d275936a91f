import { createBrowserRouter } from 'react-router';
import PublicLayout from '../layout/PublicLayout.jsx';
import WorkspaceLayout from '../layout/WorkspaceLayout.jsx';
import PasswordLinkPage from '../pages/account/PasswordLinkPage.jsx';
import SignInPage from '../pages/account/SignInPage.jsx';
import { ErrorPage, NotFoundPage } from './fallbackPages.jsx';
import { HomeRedirect, RequireAccount, RequireAdmin } from './guards.jsx';
import { PAGES } from './pages.js';

function createPageRoute({ name, loadModule, isOpenToReps }) {
  const route = {
    path: `${name}/*`,
    lazy: async () => ({ Component: (await loadModule()).default }),
    ErrorBoundary: ErrorPage,
    HydrateFallback: () => null,
  };
  return isOpenToReps ? route : { Component: RequireAdmin, children: [route] };
}

export const router = createBrowserRouter([
  {
    Component: PublicLayout,
    ErrorBoundary: ErrorPage,
    children: [
      { path: 'sign-in', Component: SignInPage },
      { path: 'invitation', Component: PasswordLinkPage },
      { path: 'reset-password', Component: PasswordLinkPage },
    ],
  },
  {
    element: (
      <RequireAccount>
        <WorkspaceLayout />
      </RequireAccount>
    ),
    ErrorBoundary: ErrorPage,
    children: [
      { index: true, Component: HomeRedirect },
      ...PAGES.map(createPageRoute),
      { path: '*', Component: NotFoundPage },
    ],
  },
]);
