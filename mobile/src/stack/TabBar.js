import AudioLines from 'lucide-react-native/icons/audio-lines';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import AppText from '../components/AppText';
import BottomBar from '../components/BottomBar';
import BrandGradient from '../components/BrandGradient';
import Icon from '../components/Icon';

const ICONS_BY_ROUTE = { Dashboard: LayoutDashboard, Tasks: ListChecks, Coaching: GraduationCap, Settings };

function AssistantTabIcon({ isFocused }) {
  return (
    <View className={`rounded-full p-1.5 ${isFocused ? 'bg-brand/25' : 'bg-brand/0'}`}>
      <BrandGradient className="h-12 w-12">
        <Icon icon={AudioLines} tone="onBrand" size={24} />
      </BrandGradient>
    </View>
  );
}

/** The raised button is part of the bar's own height, so it never covers a screen's content. */
export default function TabBar({ state, navigation, insets }) {
  const { t } = useTranslation();

  function openTab(route) {
    const { defaultPrevented } = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!defaultPrevented) navigation.navigate(route.name);
  }

  return (
    <View className="mx-3" style={{ paddingBottom: Math.max(insets.bottom, 8) }}>
      <View className="absolute inset-x-0 bottom-0 top-5 rounded-t-3xl border border-b-0 border-border bg-surfaceRaised" />
      <BottomBar role="tablist" className="flex-row items-end px-1">
        {state.routes.map((route, index) => {
          const isFocused = state.index === index;
          const tone = isFocused ? 'brandText' : 'textSecondary';
          const label = t(`tabs.${route.name}`);
          return (
            <Pressable
              key={route.key}
              role="tab"
              aria-selected={isFocused}
              aria-label={label}
              onPress={() => openTab(route)}
              className="min-h-14 flex-1 items-center justify-end gap-1 active:opacity-70"
            >
              {route.name === 'Assistant' ? (
                <AssistantTabIcon isFocused={isFocused} />
              ) : (
                <View
                  className={`h-7 w-12 items-center justify-center rounded-full ${isFocused ? 'bg-brand/25' : 'bg-brand/0'}`}
                >
                  <Icon icon={ICONS_BY_ROUTE[route.name]} tone={tone} size={22} />
                </View>
              )}
              <AppText variant="micro" tone={tone} numberOfLines={1} allowFontScaling={false}>
                {label}
              </AppText>
            </Pressable>
          );
        })}
      </BottomBar>
    </View>
  );
}
