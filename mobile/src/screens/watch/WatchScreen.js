import { useFocusEffect } from '@react-navigation/native';
import CheckCheck from 'lucide-react-native/icons/check-check';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import { hideToast, showErrorToast } from '../../components/toasts';
import { selectOwnerKey } from '../../redux/slices/workspaceSlice';
import { useRuntime } from '../../runtime/RuntimeContext';
import LockedPanel from './components/LockedPanel';
import WatchList from './components/WatchList';
import { useUnreadWatchCount } from './useUnreadWatchCount';
import { WATCH_TOAST_ID } from './WatchAlerts';

const hideWatchToast = () => hideToast(WATCH_TOAST_ID);

export default function WatchScreen({ navigation }) {
  const { t } = useTranslation('watch');
  const { watch } = useRuntime();
  const ownerKey = useSelector(selectOwnerKey);
  const unreadCount = useUnreadWatchCount();
  useFocusEffect(hideWatchToast);

  if (!ownerKey) {
    const footer = (
      <Button icon={QrCode} label={t('common:connectCompany')} onPress={() => navigation.navigate('Connect')} />
    );
    return (
      <Screen title={t('title')} footer={footer}>
        <LockedPanel />
      </Screen>
    );
  }

  const markAllRead = () => watch.markAllRead().catch((error) => showErrorToast(t, error));
  const actions = unreadCount > 0 && (
    <IconButton icon={CheckCheck} tone="brandText" label={t('markAllRead')} onPress={markAllRead} />
  );
  return (
    <Screen title={t('title')} actions={actions} isScrollable={false}>
      <WatchList key={ownerKey} />
    </Screen>
  );
}
