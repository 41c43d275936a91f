import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import AppText from '../../components/AppText';
import { selectNameVariant } from '../../components/nameVariant';
import Screen from '../../components/Screen';
import { selectOwnerKey } from '../../redux/slices/workspaceSlice';
import CustomerActions from './components/CustomerActions';
import CustomerItems from './components/CustomerItems';
import SalesSection from './components/SalesSection';

export default function CustomerSummaryScreen({
  route: {
    params: { customer },
  },
}) {
  const { t } = useTranslation('contacts');
  const ownerKey = useSelector(selectOwnerKey);
  return (
    <Screen title={t('summary.title')} footer={<CustomerActions customer={customer} />}>
      <AppText role="heading" variant={selectNameVariant(customer)} className="px-1">
        {customer}
      </AppText>
      <SalesSection key={`${ownerKey}:${customer}`} customer={customer} />
      <CustomerItems customer={customer} />
    </Screen>
  );
}
