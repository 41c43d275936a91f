import Lock from 'lucide-react-native/icons/lock';
import Radar from 'lucide-react-native/icons/radar';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Icon from '../../../components/Icon';
import IconTile from '../../../components/IconTile';
import { CATEGORY_APPEARANCE } from '../categoryAppearance';

const BENEFIT_CATEGORIES = ['price', 'launch', 'acquisition'];

export default function LockedPanel() {
  const { t } = useTranslation('watch');
  return (
    <View testID="watch-locked" className="grow justify-center gap-3">
      <View className="h-36 w-36 items-center justify-center self-center rounded-full border border-brand/15">
        <View className="h-28 w-28 items-center justify-center rounded-full border border-brand/30">
          <View className="h-20 w-20 items-center justify-center rounded-full bg-brand/15">
            <Icon icon={Radar} tone="brandText" size={38} />
          </View>
          <View className="absolute bottom-0 right-0 h-9 w-9 items-center justify-center rounded-full border border-border bg-surfaceRaised">
            <Icon icon={Lock} tone="textPrimary" size={16} />
          </View>
        </View>
      </View>
      <AppText role="heading" variant="heading" className="mt-2 text-center">
        {t('locked.title')}
      </AppText>
      <AppText tone="textSecondary" className="px-2 text-center">
        {t('locked.text')}
      </AppText>
      <Card className="mt-3 gap-3">
        {BENEFIT_CATEGORIES.map((category) => (
          <View key={category} className="flex-row items-center gap-3">
            <IconTile {...CATEGORY_APPEARANCE[category]} />
            <AppText variant="label" className="flex-1">
              {t(`locked.benefits.${category}`)}
            </AppText>
          </View>
        ))}
      </Card>
    </View>
  );
}
