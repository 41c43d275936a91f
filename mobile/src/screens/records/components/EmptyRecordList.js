import { useNavigation } from '@react-navigation/native';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import Mic from 'lucide-react-native/icons/mic';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import { setScenario } from '../../../redux/slices/conversationSlice';
import { TYPE_APPEARANCE } from '../recordAppearance';

export default function EmptyRecordList({ type, search, isRestoring }) {
  const { t } = useTranslation('records');
  const navigation = useNavigation();
  const dispatch = useDispatch();

  function openAssistant() {
    dispatch(setScenario(type));
    navigation.popTo('Tabs', { screen: 'Assistant' });
  }

  if (search) return <EmptyState icon={SearchX} title={t('list.noMatchesTitle')} text={t('list.noMatchesText')} />;
  if (isRestoring)
    return <EmptyState icon={CloudDownload} title={t('list.restoringTitle')} text={t('list.restoringText')} />;
  return (
    <EmptyState icon={TYPE_APPEARANCE[type].icon} title={t(`empty.${type}.title`)} text={t(`empty.${type}.text`)}>
      <Button icon={Mic} label={t(`empty.${type}.action`)} onPress={openAssistant} />
      <Button variant="tonal" label={t('empty.useForm')} onPress={() => navigation.navigate('RecordForm', { type })} />
    </EmptyState>
  );
}
