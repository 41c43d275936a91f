import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../../components/Button';

export default function CustomerActions({ customer, contactId, className = '' }) {
  const { t } = useTranslation('contacts');
  const navigation = useNavigation();
  const routesByAction = {
    report: ['RecordForm', { type: 'report', customer, contactId }],
    task: ['TaskForm', { customer }],
  };
  return (
    <View className={`flex-row gap-2 ${className}`}>
      {Object.entries(routesByAction).map(([action, route]) => (
        <Button
          key={action}
          variant="secondary"
          icon={Plus}
          label={t(`actions.${action}`)}
          aria-label={t(`actions.${action}Label`)}
          onPress={() => navigation.navigate(...route)}
          className="flex-1"
        />
      ))}
    </View>
  );
}
