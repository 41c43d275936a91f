import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Icon from '../../../components/Icon';
import IconTile from '../../../components/IconTile';

export default function ModeCard({ icon, tone, title, text, onPress }) {
  return (
    <Card aria-label={title} accessibilityHint={text} onPress={onPress} className="flex-row items-center gap-3">
      <IconTile icon={icon} tone={tone} isLarge />
      <View className="flex-1 gap-0.5">
        <AppText variant="heading">{title}</AppText>
        <AppText variant="caption" tone="textSecondary">
          {text}
        </AppText>
      </View>
      <Icon icon={ChevronRight} size={18} />
    </Card>
  );
}
