import { AudioLines } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { Outlet } from 'react-router';
import Wordmark from '../components/Wordmark.jsx';
import LanguageSwitch from './LanguageSwitch.jsx';

export default function PublicLayout() {
  const { t } = useTranslation('account');
  return (
    <div className="grid min-h-screen bg-white lg:grid-cols-2">
      <div className="flex min-w-0 flex-col px-6 py-5 sm:px-10">
        <header className="flex items-center justify-between">
          <Wordmark />
          <LanguageSwitch />
        </header>
        <main className="m-auto w-full max-w-sm py-12">
          <Outlet />
        </main>
      </div>
      <aside className="hidden items-center justify-center bg-gradient-to-br from-phone-background via-phone-raised to-accent-strong p-12 text-phone-text lg:flex">
        <div className="max-w-md">
          <p className="text-4xl font-semibold leading-tight tracking-tight">{t('intro.title')}</p>
          <p className="mt-4 text-base text-slate-300">{t('intro.description')}</p>
          <ul className="mt-10 flex flex-col items-start gap-3 text-[15px]">
            {['question', 'report', 'offer'].map((scenario) => (
              <li
                key={scenario}
                className="flex items-center gap-3 rounded-2xl rounded-bl-md border border-white/10 bg-white/5 px-4 py-3"
              >
                <AudioLines size={18} className="shrink-0 text-cyan-300" />
                {t(`intro.examples.${scenario}`)}
              </li>
            ))}
          </ul>
        </div>
      </aside>
    </div>
  );
}
