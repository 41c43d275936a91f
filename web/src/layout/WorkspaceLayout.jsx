import { Button, Drawer } from 'antd';
import { Menu } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Outlet, ScrollRestoration } from 'react-router';
import Wordmark from '../components/Wordmark.jsx';
import { useAccount } from '../hooks/useAccount.js';
import AccountMenu from './AccountMenu.jsx';
import LanguageSwitch from './LanguageSwitch.jsx';
import Navigation from './Navigation.jsx';

export default function WorkspaceLayout() {
  const { t } = useTranslation();
  const { workspace } = useAccount();
  const [isDrawerOpen, setIsDrawerOpen] = useState(false);
  const closeDrawer = () => setIsDrawerOpen(false);
  return (
    <div className="min-h-screen lg:pl-60">
      <aside className="fixed inset-y-0 left-0 hidden w-60 overflow-y-auto border-r border-slate-200 bg-white lg:block">
        <div className="flex h-16 items-center px-5">
          <Wordmark />
        </div>
        <Navigation />
      </aside>
      <Drawer
        open={isDrawerOpen}
        placement="left"
        size={280}
        title={<Wordmark />}
        closable={{ placement: 'end' }}
        classNames={{ body: '!p-0' }}
        onClose={closeDrawer}
      >
        <Navigation onNavigate={closeDrawer} />
      </Drawer>
      <header className="sticky top-0 z-20 flex h-16 items-center gap-1 border-b border-slate-200 bg-white px-2 sm:px-4 lg:px-8">
        <div className="lg:hidden">
          <Button
            type="text"
            icon={<Menu size={20} />}
            aria-label={t('navigation.open')}
            onClick={() => setIsDrawerOpen(true)}
          />
        </div>
        <span className="mr-auto truncate text-[15px] font-semibold">{workspace.name}</span>
        <LanguageSwitch />
        <AccountMenu />
      </header>
      <main className="px-4 py-6 sm:px-6 lg:p-8">
        <Outlet />
      </main>
      <ScrollRestoration />
    </div>
  );
}
