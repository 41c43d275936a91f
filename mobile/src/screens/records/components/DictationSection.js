import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Mic from 'lucide-react-native/icons/mic';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import ListRow from '../../../components/ListRow';
import Section from '../../../components/Section';

export default function DictationSection({ text }) {
  const { t } = useTranslation('records');
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Section>
      <ListRow
        icon={Mic}
        title={t('detail.dictation')}
        subtitle={t('detail.dictationHint')}
        aria-expanded={isExpanded}
        trailing={<Icon icon={isExpanded ? ChevronUp : ChevronDown} size={18} />}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <AppText tone="textSecondary" selectable className="p-4">
          {text}
        </AppText>
      )}
    </Section>
  );
}
