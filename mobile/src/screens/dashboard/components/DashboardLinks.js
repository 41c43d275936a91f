import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import Radar from 'lucide-react-native/icons/radar';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import AppText from '../../../components/AppText';
import IconTile from '../../../components/IconTile';
import { useUnreadWatchCount } from '../../watch/useUnreadWatchCount';

const ICONS_BY_ROUTE = { Records: FileText, Watch: Radar, CardScanner: ScanLine, Contacts: Users };
const MAX_BADGE_COUNT = 99;

export default function DashboardLinks() {
  const { t } = useTranslation('dashboard');
  const navigation = useNavigation();
  const unreadCount = useUnreadWatchCount();
  return (
    <View className="flex-row rounded-card border border-border bg-surface px-1">
      {Object.entries(ICONS_BY_ROUTE).map(([route, icon]) => {
        const label = t(`links.${route}`);
        const hasBadge = route === 'Watch' && unreadCount > 0;
        return (
          <Pressable
            key={route}
            role="button"
            aria-label={hasBadge ? t('unreadLink', { label, count: unreadCount }) : label}
            onPress={() => navigation.navigate(route)}
            className="flex-1 items-center gap-1.5 py-3 active:opacity-60"
          >
            <View>
              <IconTile icon={icon} />
              {hasBadge && (
                <View className="absolute -right-2 -top-1.5 h-5 min-w-5 items-center justify-center rounded-full bg-danger px-1">
                  <AppText variant="micro" tone="background" allowFontScaling={false}>
                    {unreadCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : unreadCount}
                  </AppText>
                </View>
              )}
            </View>
            <AppText variant="micro" maxFontSizeMultiplier={1.15} className="text-center">
              {label}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}
