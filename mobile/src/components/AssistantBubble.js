import Sparkles from 'lucide-react-native/icons/sparkles';
import { View } from 'react-native';
import AppText from './AppText';
import Icon from './Icon';

export default function AssistantBubble({ label = 'Roadlark', icon = Sparkles, badge, action, children, ...props }) {
  return (
    <View className="gap-1.5" {...props}>
      <View className="min-h-6 flex-row items-center gap-1.5 pl-1">
        <Icon icon={icon} tone="brandText" size={14} />
        <AppText variant="caption" tone="textSecondary">
          {label}
        </AppText>
        {badge}
        {action}
      </View>
      <View className="gap-3 rounded-card rounded-tl-md border border-border bg-surface px-4 py-3">{children}</View>
    </View>
  );
}
