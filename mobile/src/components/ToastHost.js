import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { useEffect, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { useKeyboardHeight } from '../hooks/useKeyboardHeight';
import AppText from './AppText';
import Button from './Button';
import Icon from './Icon';
import { useToastInset } from './useToastInset';

const GAP = 12;
const MIN_TOP_DISTANCE = 160;
const ENTRY_DURATION_MS = 600;

/** `marginBottom` lifts a toast above the keyboard, bottom bars and sheets. Above a tall sheet it has no room. */
function useToastPosition() {
  const insets = useSafeAreaInsets();
  const maxMargin = useWindowDimensions().height - insets.top - MIN_TOP_DISTANCE;
  const margin = insets.bottom + useKeyboardHeight() + useToastInset() + GAP;
  return { marginBottom: Math.min(margin, maxMargin), hasRoom: margin <= maxMargin };
}

/** True while a toast slides in across the bottom bars, where it must not intercept their taps. */
function useIsEntering() {
  const [isEntering, setIsEntering] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsEntering(false), ENTRY_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);
  return isEntering;
}

function ToastCard({ icon, tone, text1, props: { actionLabel, onAction } }) {
  const isEntering = useIsEntering();
  const { marginBottom, hasRoom } = useToastPosition();
  const isEssential = tone !== 'success' || Boolean(onAction);
  if (!hasRoom && !isEssential) return null;
  function handleAction() {
    Toast.hide();
    onAction();
  }
  return (
    <View
      testID="toast"
      role="status"
      style={{ marginBottom, pointerEvents: isEntering ? 'none' : 'auto' }}
      className="mx-4 min-h-14 self-stretch flex-row items-center gap-3 rounded-card border border-borderStrong bg-surfaceRaised px-4"
    >
      <Icon icon={icon} tone={tone} />
      <AppText variant="label" className="flex-1 py-3">
        {text1}
      </AppText>
      {onAction && <Button variant="tonal" label={actionLabel} onPress={handleAction} className="my-2 -mr-2" />}
    </View>
  );
}

const TOAST_CONFIG = {
  success: (params) => params.isVisible && <ToastCard icon={CircleCheck} tone="success" {...params} />,
  error: (params) => params.isVisible && <ToastCard icon={CircleAlert} tone="danger" {...params} />,
  info: (params) => params.isVisible && <ToastCard icon={Info} tone="info" {...params} />,
};

/** The library fixes `bottomOffset` when a toast is shown, often just before the screen changes, so the card sets it. */
export default function ToastHost() {
  return <Toast config={TOAST_CONFIG} position="bottom" bottomOffset={0} avoidKeyboard={false} />;
}
