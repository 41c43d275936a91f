import { Button } from 'antd';
import { Check, Palette, QrCode, Upload, Users } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import Card from '../../components/Card.jsx';

const STEPS = [
  { name: 'import', statusKey: 'hasSales', icon: Upload },
  { name: 'branding', statusKey: 'hasBranding', icon: Palette },
  { name: 'members', statusKey: 'hasTeam', icon: Users },
  { name: 'connect', statusKey: 'hasDevice', icon: QrCode },
];

function SetupStep({ name, icon: Icon, isDone, isNext }) {
  const { t } = useTranslation('overview');
  const navigate = useNavigate();
  return (
    <li className="flex flex-wrap items-center gap-4 p-5">
      <div className={`rounded-xl p-2.5 ${isDone ? 'bg-emerald-50 text-success' : 'bg-accent-soft text-accent'}`}>
        {isDone ? <Check size={20} /> : <Icon size={20} />}
      </div>
      <div className="min-w-0 grow basis-52">
        <h3 className="font-semibold">{t(`setup.${name}.title`)}</h3>
        <p className="text-slate-600">{t(`setup.${name}.description`)}</p>
      </div>
      {isDone ? (
        <span className="font-medium text-success">{t('setup.done')}</span>
      ) : (
        <Button
          className="min-w-44 max-sm:w-full"
          type={isNext ? 'primary' : 'default'}
          onClick={() => navigate(`/${name}`)}
        >
          {t(`setup.${name}.action`)}
        </Button>
      )}
    </li>
  );
}

export default function SetupChecklist({ setup }) {
  const { t } = useTranslation('overview');
  const openSteps = STEPS.filter(({ statusKey }) => !setup[statusKey]);
  const doneCount = STEPS.length - openSteps.length;
  const progress = (
    <div className="flex items-center gap-1.5">
      <span className="mr-1.5 text-slate-600">{t('setup.progress', { doneCount, stepCount: STEPS.length })}</span>
      {STEPS.map(({ name }, index) => (
        <span key={name} className={`h-1.5 w-6 rounded-full ${index < doneCount ? 'bg-accent' : 'bg-slate-200'}`} />
      ))}
    </div>
  );
  return (
    <Card title={t('setup.title')} description={t('setup.description')} actions={progress} isFlush>
      <ol className="divide-y divide-slate-200">
        {STEPS.map((step) => (
          <SetupStep key={step.name} {...step} isDone={setup[step.statusKey]} isNext={step === openSteps[0]} />
        ))}
      </ol>
    </Card>
  );
}
