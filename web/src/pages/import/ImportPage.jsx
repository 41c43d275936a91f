import { useTranslation } from 'react-i18next';
import Page from '../../components/Page.jsx';

export default function ImportPage() {
  return <Page title={useTranslation().t('navigation.import')} />;
}
