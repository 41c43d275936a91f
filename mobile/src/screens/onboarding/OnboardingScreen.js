import ChartColumn from 'lucide-react-native/icons/chart-column';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Mic from 'lucide-react-native/icons/mic';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import AppText from '../../components/AppText';
import BrandLogo from '../../components/BrandLogo';
import Button from '../../components/Button';
import IconTile from '../../components/IconTile';
import Screen from '../../components/Screen';
import SegmentedControl from '../../components/SegmentedControl';
import { LANGUAGE_OPTIONS } from '../../i18n/languageOptions';
import { completeOnboarding, updateSettings } from '../../redux/slices/settingsSlice';

const ICONS_BY_FEATURE = { ask: ChartColumn, dictate: Mic, demo: FlaskConical };

export default function OnboardingScreen({ navigation }) {
  const { t, i18n } = useTranslation('onboarding');
  const dispatch = useDispatch();
  const footer = (
    <>
      <Button label={t('tryDemo')} onPress={() => dispatch(completeOnboarding(i18n.language))} />
      <Button
        variant="secondary"
        label={t('common:connectCompany')}
        onPress={() => navigation.navigate('OnboardingConnect')}
      />
    </>
  );
  return (
    <Screen footer={footer}>
      <SegmentedControl
        label={t('language')}
        options={LANGUAGE_OPTIONS}
        value={i18n.language}
        onChange={(uiLang) => dispatch(updateSettings({ uiLang }))}
        className="mt-3 w-52 self-end"
      />
      <View className="grow justify-center gap-3 px-1 py-2">
        <View className="flex-row items-center gap-3">
          <BrandLogo size={56} />
          <AppText variant="title" tone="brandText">
            Roadlark
          </AppText>
        </View>
        <AppText role="heading" variant="title" className="mb-3">
          {t('headline')}
        </AppText>
        {Object.entries(ICONS_BY_FEATURE).map(([feature, icon]) => (
          <View key={feature} className="flex-row gap-3 py-1">
            <IconTile icon={icon} />
            <View className="flex-1 gap-0.5">
              <AppText variant="strong">{t(`${feature}.title`)}</AppText>
              <AppText variant="caption" tone="textSecondary">
                {t(`${feature}.text`)}
              </AppText>
            </View>
          </View>
        ))}
      </View>
    </Screen>
  );
}
