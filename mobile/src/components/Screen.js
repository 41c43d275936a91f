import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from './AppText';
import BottomBar from './BottomBar';
import IconButton from './IconButton';

function ScreenHeader({ title, isTab, actions }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View className={`min-h-16 flex-row items-center gap-1 pr-2 ${isTab ? 'pl-4' : 'pl-1'}`}>
      {!isTab && <IconButton icon={ChevronLeft} size={26} label={t('back')} onPress={() => navigation.goBack()} />}
      <AppText role="heading" variant={isTab ? 'title' : 'heading'} numberOfLines={2} className="flex-1">
        {title}
      </AppText>
      {actions}
    </View>
  );
}

/**
 * The frame of every screen: safe areas, header, keyboard avoidance and a pinned `footer`. The content scrolls inside
 * the gutter; with `isScrollable={false}` the children, such as a list, fill the space and set their own padding.
 */
export default function Screen({ title, actions, footer, isTab = false, isScrollable = true, children }) {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" className="flex-1 bg-background">
      <View className="flex-1" style={{ paddingTop: insets.top, paddingBottom: isTab ? 0 : insets.bottom }}>
        {title !== undefined && <ScreenHeader title={title} isTab={isTab} actions={actions} />}
        {isScrollable ? (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerClassName="grow gap-3 px-4 pb-6 pt-1"
          >
            {children}
          </ScrollView>
        ) : (
          <View className="flex-1">{children}</View>
        )}
        {footer && <BottomBar className="gap-2 border-t border-border px-4 py-3">{footer}</BottomBar>}
      </View>
    </KeyboardAvoidingView>
  );
}
