import { WATCH_LIMITS } from '@roadlark/protocol';
import { Button, Dropdown, Tooltip } from 'antd';
import { Ellipsis, Pencil, Plus, Trash2 } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import Card from '../../components/Card.jsx';
import { useFeedback } from '../../hooks/useFeedback.js';
import { useRemoveCompetitorMutation } from '../../services/watchApi.js';
import SourceRow from './SourceRow.jsx';

export default function CompetitorCard({ competitor: { id, name, keywords, sources }, onEdit, onAddSource }) {
  const { t } = useTranslation('watch');
  const { confirmAction } = useFeedback('watch');
  const [removeCompetitor] = useRemoveCompetitorMutation();

  function confirmRemoval() {
    confirmAction({
      title: t('competitor.removeTitle', { name }),
      description: t('competitor.removeDescription'),
      confirmText: t('remove'),
      onConfirm: () => removeCompetitor(id),
    });
  }

  const items = [
    { key: 'edit', label: t('actions.edit'), icon: <Pencil size={16} />, onClick: onEdit },
    { key: 'remove', label: t('remove'), icon: <Trash2 size={16} />, danger: true, onClick: confirmRemoval },
  ];
  const actions = (
    <div className="ml-auto flex gap-1">
      <Tooltip title={t('titles.addSource')}>
        <Button
          type="text"
          icon={<Plus size={18} />}
          aria-label={t('titles.addSource')}
          disabled={sources.length >= WATCH_LIMITS.sourcesPerCompetitor}
          onClick={onAddSource}
        />
      </Tooltip>
      <Dropdown trigger={['click']} placement="bottomRight" menu={{ items }}>
        <Button type="text" icon={<Ellipsis size={18} />} aria-label={t('competitor.menu', { name })} />
      </Dropdown>
    </div>
  );

  return (
    <Card isFlush title={name} actions={actions} className="[&>:first-child]:flex-nowrap">
      <ul className="divide-y divide-slate-100">
        {sources.map((source) => (
          <SourceRow key={source.id} source={source} />
        ))}
        {sources.length === 0 && <li className="px-5 py-4 text-slate-600">{t('competitor.noSources')}</li>}
      </ul>
      {keywords.length > 0 && (
        <div className="flex flex-wrap items-center gap-1.5 border-t border-slate-100 px-5 py-3 text-[13px] text-slate-600">
          <span className="mr-1">{t('competitor.keywords')}</span>
          {keywords.map((keyword, index) => (
            <span key={index} className="max-w-full truncate rounded-full bg-slate-100 px-2.5 py-0.5 text-slate-700">
              {keyword}
            </span>
          ))}
        </div>
      )}
    </Card>
  );
}
