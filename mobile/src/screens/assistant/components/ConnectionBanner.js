import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import Banner from '../../../components/Banner';
import {
  acknowledgeSessionExpiry,
  selectHasSessionExpired,
  selectIsOffline,
} from '../../../redux/slices/workspaceSlice';

export default function ConnectionBanner() {
  const { t } = useTranslation('assistant');
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const isOffline = useSelector(selectIsOffline);
  const hasSessionExpired = useSelector(selectHasSessionExpired);
  if (isOffline) return <Banner tone="textSecondary" icon={CloudOff} text={t('offlineBanner')} />;
  if (!hasSessionExpired) return null;
  return (
    <Banner
      icon={TriangleAlert}
      text={t('expiredBanner')}
      actionLabel={t('reconnect')}
      onAction={() => navigation.navigate('Connect')}
      dismissLabel={t('stayInDemo')}
      onDismiss={() => dispatch(acknowledgeSessionExpiry())}
    />
  );
}
