import { BottomSheetBackdrop, BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from './AppText';
import IconButton from './IconButton';
import { useToastInsetLayout } from './useToastInset';

// The library's defaults announce English labels and hide the content from VoiceOver.
const UNLABELLED_PROPS = { accessible: false, accessibilityRole: null, accessibilityLabel: null };

const SheetBackdrop = (props) => (
  <BottomSheetBackdrop
    {...props}
    {...UNLABELLED_PROPS}
    accessibilityHint={null}
    appearsOnIndex={0}
    disappearsOnIndex={-1}
    opacity={0.7}
  />
);
const SheetBackground = ({ style }) => (
  <View style={style} className="rounded-t-3xl border-t border-border bg-surfaceRaised" />
);
const SheetHandle = () => (
  <View onLayout={useToastInsetLayout('sheet')} className="items-center py-2">
    <View className="h-1 w-10 rounded-full bg-borderStrong" />
  </View>
);

function OpenSheet({ title, onClose, children }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const handleLayout = useToastInsetLayout('sheet');
  const sheetRef = useRef(null);
  const handleBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });

  useEffect(() => {
    Keyboard.dismiss();
    const sheet = sheetRef.current;
    sheet.present();
    const subscription =
      Platform.OS === 'android' ? BackHandler.addEventListener('hardwareBackPress', () => handleBackPress()) : null;
    return () => {
      subscription?.remove();
      // Unmounting alone leaves the sheet on screen if its opening animation has not started yet.
      sheet.dismiss();
    };
  }, []);

  return (
    <BottomSheetModal
      ref={sheetRef}
      {...UNLABELLED_PROPS}
      stackBehavior="push"
      topInset={insets.top + 24}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      // The closing animation also ends in onDismiss after this component has unmounted.
      onDismiss={() => sheetRef.current && onClose()}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-label={title}
          aria-modal
          accessibilityViewIsModal
          onAccessibilityEscape={onClose}
          onLayout={handleLayout}
          className="gap-3 px-4"
          style={{ paddingBottom: insets.bottom + 20 }}
        >
          <View className="-mb-2 flex-row items-start">
            <AppText role="heading" variant="heading" className="flex-1 py-3">
              {title}
            </AppText>
            <IconButton icon={X} tone="textSecondary" label={t('close')} onPress={() => onClose()} className="-mr-3" />
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

/** A modal bottom sheet. `onClose` reports the close button, a swipe, the backdrop and Android's Back. */
export default function Sheet({ isOpen, ...props }) {
  return isOpen ? <OpenSheet {...props} /> : null;
}
