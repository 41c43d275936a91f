import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import AppText from '../../../components/AppText';
import Section from '../../../components/Section';
import SegmentedControl from '../../../components/SegmentedControl';
import { LANGUAGE_OPTIONS } from '../../../i18n/languageOptions';
import { selectSettings, updateSettings } from '../../../redux/slices/settingsSlice';

export default function LanguageSection() {
  const { t } = useTranslation('settings');
  const dispatch = useDispatch();
  const settings = useSelector(selectSettings);
  const optionsBySetting = {
    assistantLang: LANGUAGE_OPTIONS,
    uiLang: [{ value: null, label: t('language.system') }, ...LANGUAGE_OPTIONS],
  };
  return (
    <Section title={t('language.title')}>
      {Object.entries(optionsBySetting).map(([name, options]) => (
        <View key={name} className="gap-2 p-4">
          <AppText>{t(`language.${name}`)}</AppText>
          <SegmentedControl
            label={t(`language.${name}`)}
            options={options}
            value={settings[name]}
            onChange={(value) => dispatch(updateSettings({ [name]: value }))}
          />
        </View>
      ))}
    </Section>
  );
}
