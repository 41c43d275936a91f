import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import AppText from './AppText';
import Button from './Button';
import Icon from './Icon';

function ToastCard({ icon, tone, isVisible, text1, props: { actionLabel, onAction } }) {
  if (!isVisible) return null;
  function handleAction() {
    Toast.hide();
    onAction();
  }
  return (
    <View
      role="status"
      className="min-h-14 w-[92%] flex-row items-center gap-3 rounded-card border border-borderStrong bg-surfaceRaised pl-4 pr-2"
    >
      <Icon icon={icon} tone={tone} />
      <AppText variant="label" className="flex-1 py-3">
        {text1}
      </AppText>
      {onAction && <Button variant="plain" label={actionLabel} onPress={handleAction} />}
    </View>
  );
}

const TOAST_CONFIG = {
  success: (params) => <ToastCard icon={CircleCheck} tone="success" {...params} />,
  error: (params) => <ToastCard icon={CircleAlert} tone="danger" {...params} />,
  info: (params) => <ToastCard icon={Info} tone="brandText" {...params} />,
};

export default function ToastHost() {
  return <Toast config={TOAST_CONFIG} topOffset={useSafeAreaInsets().top + 60} />;
}
