import { CONSENT_CATEGORIES } from '@roadlark/protocol';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import AppText from '../../components/AppText';
import Sheet from '../../components/Sheet';
import { selectGrantedConsents, selectRequestedCategories } from '../../redux/slices/consentSlice';
import { useRuntime } from '../../runtime/RuntimeContext';
import ConsentCard from './ConsentCard';
import { useRecipientText } from './useRecipientText';

/** The categories that are still needed come first. The order then stays fixed, so that a double tap allows only one. */
function ConsentCards({ requestedCategories }) {
  const [initialConsents] = useState(useSelector(selectGrantedConsents));
  const missingCategories = requestedCategories.filter((category) => !initialConsents.includes(category));
  return [...new Set([...missingCategories, ...requestedCategories, ...CONSENT_CATEGORIES])].map((category) => (
    <ConsentCard key={category} category={category} isRequested={requestedCategories.includes(category)} />
  ));
}

export default function ConsentSheet() {
  const { t } = useTranslation('consent');
  const { consent } = useRuntime();
  const requestedCategories = useSelector(selectRequestedCategories);
  const recipientText = useRecipientText();
  if (!requestedCategories) return null;
  return (
    <Sheet isOpen title={t('title')} onClose={consent.dismissRequest}>
      <AppText variant="label" tone="textSecondary">{`${recipientText} ${t('withdrawal')}`}</AppText>
      <ConsentCards requestedCategories={requestedCategories} />
    </Sheet>
  );
}
