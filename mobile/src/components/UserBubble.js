import { View } from 'react-native';
import AppText from './AppText';

export default function UserBubble({ text }) {
  return (
    <View testID="user-message" className="max-w-[86%] self-end rounded-card rounded-br-md bg-brand px-4 py-2.5">
      <AppText tone="onBrand" selectable>
        {text}
      </AppText>
    </View>
  );
}
