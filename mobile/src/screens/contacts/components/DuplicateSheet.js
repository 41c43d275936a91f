import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Section from '../../../components/Section';
import Sheet from '../../../components/Sheet';
import { formatContactField, listMergedFields } from '../../../domain/contactRules';

export default function DuplicateSheet({ conflict: { input, duplicate }, onMerge, onKeepBoth, onClose }) {
  const { t } = useTranslation('contacts');
  const fields = listMergedFields(duplicate, input);
  return (
    <Sheet isOpen title={t('duplicate.title')} onClose={onClose}>
      <AppText tone="textSecondary">
        {t(fields.length > 0 ? 'duplicate.text' : 'duplicate.identical', { name: duplicate.name })}
      </AppText>
      {fields.length > 0 && (
        <Section footnote={duplicate.sharedWithAssistant && t('duplicate.staysShared')}>
          {fields.map((field) => (
            <View key={field} className="px-4 py-2.5">
              <AppText variant="caption" tone="textSecondary">
                {t(`fields.${field}`)}
              </AppText>
              <AppText>{formatContactField(input, field)}</AppText>
              {Boolean(duplicate[field]) && (
                <AppText variant="caption" tone="warning">
                  {t('duplicate.replaces', { value: formatContactField(duplicate, field) })}
                </AppText>
              )}
            </View>
          ))}
        </Section>
      )}
      <Button label={t('duplicate.merge')} onPress={onMerge} />
      <Button variant="secondary" label={t('duplicate.keepBoth')} onPress={onKeepBoth} />
    </Sheet>
  );
}
