import { useTranslation } from 'react-i18next';
import Card from '../../components/Card.jsx';

const STEP_NAMES = ['address', 'secret', 'test'];

export default function SetupSteps() {
  const { t } = useTranslation('webhook');
  return (
    <Card title={t('setup.title')}>
      <ol className="flex flex-col gap-3">
        {STEP_NAMES.map((name, index) => (
          <li key={name} className="flex gap-3 text-slate-700">
            <span
              aria-hidden
              className="flex size-6 shrink-0 items-center justify-center rounded-full bg-accent-soft text-xs font-semibold text-accent-strong"
            >
              {index + 1}
            </span>
            {t(`setup.${name}`)}
          </li>
        ))}
      </ol>
    </Card>
  );
}
