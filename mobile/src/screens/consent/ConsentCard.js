import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import { selectConsentDecisions, selectGrantedConsents } from '../../redux/slices/consentSlice';
import { useRuntime } from '../../runtime/RuntimeContext';
import { CONSENT_ICONS } from './consentIcons';

export default function ConsentCard({ category, isRequested }) {
  const { t } = useTranslation('consent');
  const { consent } = useRuntime();
  const isGranted = useSelector(selectGrantedConsents).includes(category);
  const isDeclined = useSelector(selectConsentDecisions)[category]?.granted === false && !isRequested;
  const title = t(`${category}.title`);
  return (
    <Card className="gap-2">
      <View className="flex-row flex-wrap items-center gap-2">
        <Icon icon={CONSENT_ICONS[category]} tone="brandText" />
        <AppText variant="strong" className="shrink grow">
          {title}
        </AppText>
        {isGranted && <Badge tone="success" icon={Check} label={t('allowed')} />}
        {isDeclined && <Badge tone="textSecondary" label={t('declined')} />}
        {isRequested && !isGranted && <Badge label={t('neededNow')} />}
      </View>
      <AppText variant="caption">{t(`${category}.data`)}</AppText>
      <AppText variant="caption" tone="textSecondary">
        {t(`${category}.blocks`)}
      </AppText>
      <View className="mt-1 flex-row gap-2">
        <Button
          variant="secondary"
          label={t('decline')}
          aria-label={`${t('decline')}: ${title}`}
          disabled={isDeclined}
          onPress={() => consent.setConsent(category, false)}
          className="flex-1"
        />
        <Button
          variant={isRequested && !isGranted ? 'primary' : 'secondary'}
          label={t('allow')}
          aria-label={`${t('allow')}: ${title}`}
          disabled={isGranted}
          onPress={() => consent.setConsent(category, true)}
          className="flex-1"
        />
      </View>
    </Card>
  );
}
