import { useTranslation } from 'react-i18next';
import { NavLink } from 'react-router';
import { useAccount } from '../hooks/useAccount.js';
import { PAGES } from '../router/pages.js';

function getLinkClassName({ isActive }) {
  const stateClassName = isActive ? '!bg-accent-soft !text-accent-strong' : '!text-slate-700 hover:!bg-slate-100';
  return `flex h-10 items-center gap-3 rounded-lg px-3 font-medium ${stateClassName}`;
}

export default function Navigation({ onNavigate }) {
  const { t } = useTranslation();
  const { isAdmin } = useAccount();
  const pages = PAGES.filter(({ isOpenToReps }) => isAdmin || isOpenToReps);
  return (
    <nav aria-label={t('navigation.label')} className="flex flex-col gap-5 p-3">
      {[...new Set(pages.map(({ group }) => group))].map((group) => (
        <div key={group} className="flex flex-col gap-0.5">
          <div className="px-3 pb-1 text-xs font-medium text-slate-500">{t(`navigation.groups.${group}`)}</div>
          {pages
            .filter((page) => page.group === group)
            .map(({ name, icon: Icon }) => (
              <NavLink key={name} to={`/${name}`} className={getLinkClassName} onClick={onNavigate}>
                <Icon size={18} />
                {t(`navigation.${name}`)}
              </NavLink>
            ))}
        </div>
      ))}
    </nav>
  );
}
