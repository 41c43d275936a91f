import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import AppText from './AppText';

/** A customer's name that opens the customer summary. The chevron marks it also when the accent is white. */
export default function CustomerLink({ customer, className = '', ...textProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Pressable
      role="link"
      aria-label={customer}
      accessibilityHint={t('openCustomerSummary')}
      hitSlop={14}
      onPress={() => navigation.navigate('CustomerSummary', { customer })}
      className={`active:opacity-60 ${className}`}
    >
      <AppText tone="brandText" {...textProps}>
        {`${customer}\u00A0›`}
      </AppText>
    </Pressable>
  );
}
