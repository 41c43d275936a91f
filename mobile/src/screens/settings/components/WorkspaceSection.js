import { useNavigation } from '@react-navigation/native';
import QrCode from 'lucide-react-native/icons/qr-code';
import Unplug from 'lucide-react-native/icons/unplug';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import AppText from '../../../components/AppText';
import BrandLogo from '../../../components/BrandLogo';
import { useConfirm } from '../../../components/ConfirmProvider';
import ListRow from '../../../components/ListRow';
import Section from '../../../components/Section';
import { selectWorkspace } from '../../../redux/slices/workspaceSlice';
import { useRuntime } from '../../../runtime/RuntimeContext';
import { describeUnsentData } from '../../connect/describeUnsentData';

export default function WorkspaceSection() {
  const { t } = useTranslation('connect');
  const navigation = useNavigation();
  const confirm = useConfirm();
  const runtime = useRuntime();
  const workspace = useSelector(selectWorkspace);

  async function confirmDisconnect() {
    const isConfirmed = await confirm({
      title: t('disconnect.title', { name: workspace.name }),
      text: [...(await describeUnsentData(runtime, t)), t('disconnect.text')].join(' '),
      confirmLabel: t('disconnect.action'),
      isDestructive: true,
    });
    if (isConfirmed) await runtime.session.disconnect();
  }

  return (
    <Section title={t('workspace')}>
      <View className="flex-row items-center gap-3 p-4">
        <BrandLogo size={44} />
        <View className="flex-1 gap-0.5">
          <AppText variant="strong">{workspace?.name ?? t('common:demoMode')}</AppText>
          <AppText variant="caption" tone="textSecondary">
            {workspace ? `${workspace.member.name} · ${new URL(workspace.apiBase).host}` : t('demoDescription')}
          </AppText>
        </View>
      </View>
      {workspace ? (
        <ListRow
          icon={Unplug}
          tone="danger"
          title={t('disconnect.action')}
          trailing={null}
          onPress={() => confirmDisconnect().catch(runtime.reportError)}
        />
      ) : (
        <ListRow icon={QrCode} title={t('common:connectCompany')} onPress={() => navigation.navigate('Connect')} />
      )}
    </Section>
  );
}
