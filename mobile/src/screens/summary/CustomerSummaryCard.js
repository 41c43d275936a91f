import { View } from 'react-native';
import CustomerLink from '../../components/CustomerLink';
import CustomerItems from './components/CustomerItems';
import SalesFigures from './components/SalesFigures';

export default function CustomerSummaryCard({ attachment: { customer, sales }, formatOptions }) {
  return (
    <View className="gap-3">
      <View className="gap-2 rounded-2xl bg-surfaceRaised p-4">
        <CustomerLink customer={customer} variant="heading" />
        {sales && <SalesFigures sales={sales} formatOptions={formatOptions} />}
      </View>
      <CustomerItems customer={customer} lang={formatOptions.lang} />
    </View>
  );
}
