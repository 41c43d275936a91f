import { useNavigation } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import packageManifest from '../../../../package.json';
import { useConfirm } from '../../../components/ConfirmProvider';
import ListRow from '../../../components/ListRow';
import Section from '../../../components/Section';
import { useRuntime } from '../../../runtime/RuntimeContext';
import { deleteLocalData } from '../../../runtime/deleteLocalData';

export default function AppSettingsSection() {
  const { t } = useTranslation('privacy');
  const navigation = useNavigation();
  const confirm = useConfirm();
  const runtime = useRuntime();
  const [isDeleting, setIsDeleting] = useState(false);

  async function confirmDeletion() {
    const count = await runtime.recordSync.countUnsentRecords({ includesAllOwners: true });
    const hasRecordings = (await runtime.recordings.countRecordings()) > 0;
    const isConfirmed = await confirm({
      title: t('deletion.title'),
      text: [
        count > 0 && t('deletion.unsentRecords', { count }),
        hasRecordings && t('connect:unsentRecordings'),
        t('deletion.text'),
      ]
        .filter(Boolean)
        .join('\n\n'),
      confirmLabel: t('deletion.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    setIsDeleting(true);
    const retryQuestion = { ...t('deletion.failure', { returnObjects: true }), confirmLabel: t('common:retry') };
    await deleteLocalData(runtime, { shouldRetry: () => confirm(retryQuestion) });
  }

  return (
    <Section title={t('sectionTitle')}>
      <ListRow icon={ShieldCheck} title={t('title')} onPress={() => navigation.navigate('Privacy')} />
      <ListRow icon={Info} title={t('version')} value={packageManifest.version} />
      <ListRow
        icon={Trash}
        tone="danger"
        title={t(isDeleting ? 'deletion.progress' : 'deletion.action')}
        trailing={null}
        disabled={isDeleting}
        onPress={() => confirmDeletion().catch(runtime.reportError)}
      />
    </Section>
  );
}
