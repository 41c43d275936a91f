import { summarizeRecord } from '@roadlark/assistant/records';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import RecordContent from './RecordContent';

const MAX_EXPANDED_BODY_LENGTH = 100;

/** Starts collapsed where the full content would push the customer, or the assistant's question, off the screen. */
export default function DraftContent({ record, isCompact }) {
  const { t } = useTranslation('records');
  const [isExpanded, setIsExpanded] = useState(false);
  const summary = summarizeRecord({ ...record, title: '' });
  const isCollapsible = record.type === 'report' ? record.body.length > MAX_EXPANDED_BODY_LENGTH : isCompact;
  if (isExpanded || !summary || !isCollapsible) return <RecordContent record={record} />;
  return (
    <Pressable
      role="button"
      aria-label={t('draft.expand')}
      onPress={() => setIsExpanded(true)}
      className="min-h-12 flex-row items-center gap-2 active:opacity-60"
    >
      <AppText numberOfLines={isCompact ? 2 : 3} className="flex-1">
        {summary}
      </AppText>
      <Icon icon={ChevronDown} tone="brandText" />
    </Pressable>
  );
}
