import { Select } from 'antd';
import { ShieldCheck } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useSearchParams } from 'react-router';
import Card from '../../components/Card.jsx';
import { matchesSearch } from '../../components/matchesSearch.js';
import Page from '../../components/Page.jsx';
import { useAccount } from '../../hooks/useAccount.js';
import { useGetMembersQuery } from '../../services/memberApi.js';
import PairingPanel from './PairingPanel.jsx';

const STEPS = ['open', 'scan', 'confirm'];

function MemberSelect({ value, onChange }) {
  const { t } = useTranslation('devices');
  const { data, isLoading } = useGetMembersQuery();
  const options = data?.items.map(({ id, name, email, isActive }) => ({
    value: id,
    label: `${name} (${email})`,
    disabled: !isActive,
  }));
  return (
    <div>
      <label htmlFor="member" className="mb-1.5 block font-medium">
        {t('connect.owner')}
      </label>
      <Select
        id="member"
        className="w-full"
        showSearch={{ filterOption: (search, { label }) => matchesSearch([label], search) }}
        loading={isLoading}
        options={options}
        value={data && value}
        onChange={onChange}
      />
    </div>
  );
}

export default function ConnectPage() {
  const { t } = useTranslation('devices');
  const { member, isAdmin } = useAccount();
  const [searchParams, setSearchParams] = useSearchParams();
  const memberId = (isAdmin && searchParams.get('member')) || member.id;
  return (
    <Page title={t('navigation.connect')} description={t('connect.description')}>
      <Card isFlush>
        <div className="grid grid-cols-1 md:grid-cols-2">
          <div className="flex flex-col gap-7 p-5 sm:p-8">
            {isAdmin && (
              <MemberSelect value={memberId} onChange={(id) => setSearchParams({ member: id }, { replace: true })} />
            )}
            <ol className="flex flex-col gap-6">
              {STEPS.map((step, index) => (
                <li key={step} className="flex gap-4">
                  <span className="flex size-7 shrink-0 items-center justify-center rounded-full bg-accent-soft font-semibold text-accent-strong">
                    {index + 1}
                  </span>
                  <div>
                    <h2 className="text-[15px] font-semibold leading-7">{t(`connect.steps.${step}.title`)}</h2>
                    <p className="text-slate-600">{t(`connect.steps.${step}.description`)}</p>
                  </div>
                </li>
              ))}
            </ol>
            <p className="mt-auto flex gap-3 border-t border-slate-200 pt-5 text-[13px] text-slate-600">
              <ShieldCheck size={18} className="shrink-0 text-accent" />
              {t('connect.notice')}
            </p>
          </div>
          <div className="flex min-h-[32rem] flex-col justify-center border-slate-200 bg-slate-50 p-5 max-md:border-t sm:p-8 md:border-l">
            <PairingPanel key={memberId} memberId={memberId} />
          </div>
        </div>
      </Card>
    </Page>
  );
}
