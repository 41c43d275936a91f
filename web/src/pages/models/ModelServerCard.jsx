import { Alert } from 'antd';
import { Check } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import Card from '../../components/Card.jsx';
import { useFormat } from '../../hooks/useFormat.js';

const DOT_CLASSES = { available: 'bg-success', notConfigured: 'bg-slate-400', loading: 'bg-warning' };

function StatusLabel({ status }) {
  const { t } = useTranslation('models');
  return (
    <span role="status" className="flex items-center gap-2 rounded-full border border-slate-200 px-3 py-1 font-medium">
      <span className={`h-2 w-2 rounded-full ${DOT_CLASSES[status] ?? 'bg-danger'}`} />
      {t(`status.${status}.label`)}
    </span>
  );
}

/** `variablePrefix` is the prefix of the server's environment variables. */
export default function ModelServerCard({ kind, variablePrefix, server: { status, host, model, latencyMs } }) {
  const { t } = useTranslation('models');
  const { formatNumber } = useFormat();
  const details = { host, model, latency: latencyMs !== null && `${formatNumber(latencyMs)} ms` };
  return (
    <Card title={t(`${kind}.title`)} actions={<StatusLabel status={status} />}>
      <div className="flex flex-col gap-4">
        {status !== 'available' && (
          <Alert
            showIcon
            type={status === 'notConfigured' ? 'info' : 'warning'}
            title={`${t(`status.${status}.help`, { prefix: variablePrefix })} ${t(`${kind}.fallback`)}`}
          />
        )}
        {host && (
          <dl className="divide-y divide-slate-200 rounded-lg bg-slate-50 px-4">
            {Object.entries(details)
              .filter(([, value]) => value)
              .map(([name, value]) => (
                <div key={name} className="flex justify-between gap-4 py-2.5">
                  <dt className="shrink-0 text-slate-600">{t(name)}</dt>
                  <dd className="break-all text-right font-medium">{value}</dd>
                </div>
              ))}
          </dl>
        )}
        <div>
          <h3 className="mb-2 font-medium">{t('usedFor')}</h3>
          <ul className="flex flex-col gap-1.5 text-slate-600">
            {t(`${kind}.uses`, { returnObjects: true }).map((use) => (
              <li key={use} className="flex gap-2">
                <Check size={16} className="mt-0.5 shrink-0 text-accent" />
                {use}
              </li>
            ))}
          </ul>
        </div>
      </div>
    </Card>
  );
}
