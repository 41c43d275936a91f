import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createShimmerPlaceholder } from 'react-native-shimmer-placeholder';
import { useColors } from '../theme/useColors';
import Card from './Card';

const ShimmerPlaceholder = createShimmerPlaceholder(LinearGradient);
const LINE_STYLE = { borderRadius: 7 };

export function SkeletonLines({ widths = [220, 140] }) {
  const { t } = useTranslation();
  const { surfaceRaised, border } = useColors();
  return (
    <View role="progressbar" aria-label={t('loading')} className="gap-2.5 py-1">
      {widths.map((width, index) => (
        <ShimmerPlaceholder
          key={index}
          width={width}
          height={14}
          shimmerStyle={LINE_STYLE}
          shimmerColors={[surfaceRaised, border, surfaceRaised]}
        />
      ))}
    </View>
  );
}

export default function Skeleton({ cardCount = 3, className = '' }) {
  return (
    <View className={`gap-3 ${className}`}>
      {Array.from({ length: cardCount }, (_item, index) => (
        <Card key={index}>
          <SkeletonLines />
        </Card>
      ))}
    </View>
  );
}
