import { CONTACT_FIELDS } from '@roadlark/protocol';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Chip from '../../../components/Chip';
import ListRow from '../../../components/ListRow';
import Section from '../../../components/Section';
import SegmentedControl from '../../../components/SegmentedControl';
import Sheet from '../../../components/Sheet';

/** Offers the card's remaining text; a tap moves a line into a field. */
export default function UnusedLines({ form: { unusedLines, assignLine, getValues } }) {
  const { t } = useTranslation('contacts');
  const [selectedLine, setSelectedLine] = useState(null);
  const [mode, setMode] = useState('replace');
  if (unusedLines.length === 0) return null;

  function selectField(field) {
    assignLine(selectedLine, field, mode);
    setSelectedLine(null);
  }

  return (
    <View className="gap-2 pb-2">
      <AppText role="heading" variant="label" tone="textSecondary" className="px-1">
        {t('unused.title')}
      </AppText>
      <View className="flex-row flex-wrap gap-2">
        {unusedLines.map((line) => (
          <Chip key={line} icon={Plus} label={line} onPress={() => setSelectedLine(line)} />
        ))}
      </View>
      <Sheet isOpen={selectedLine !== null} title={selectedLine} onClose={() => setSelectedLine(null)}>
        <SegmentedControl
          label={t('unused.mode')}
          options={['replace', 'append'].map((value) => ({ value, label: t(`unused.${value}`) }))}
          value={mode}
          onChange={setMode}
        />
        <Section>
          {CONTACT_FIELDS.map((field) => (
            <ListRow
              key={field}
              title={t(`fields.${field}`)}
              subtitle={getValues(field)}
              onPress={() => selectField(field)}
            />
          ))}
        </Section>
      </Sheet>
    </View>
  );
}
