import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import AppText from './AppText';

/** A customer's name that opens the customer summary. */
export default function CustomerLink({ customer, className = '', ...textProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Pressable
      role="link"
      accessibilityHint={t('openCustomerSummary')}
      hitSlop={14}
      onPress={() => navigation.navigate('CustomerSummary', { customer })}
      className={`active:opacity-60 ${className}`}
    >
      <AppText tone="brandText" {...textProps}>
        {customer}
      </AppText>
    </Pressable>
  );
}
