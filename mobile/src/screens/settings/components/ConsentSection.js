import { CONSENT_CATEGORIES } from '@roadlark/protocol';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Section from '../../../components/Section';
import SwitchRow from '../../../components/SwitchRow';
import { selectGrantedConsents } from '../../../redux/slices/consentSlice';
import { useRuntime } from '../../../runtime/RuntimeContext';
import { CONSENT_ICONS } from '../../consent/consentIcons';
import { useRecipientText } from '../../consent/useRecipientText';

export default function ConsentSection() {
  const { t } = useTranslation('consent');
  const { consent } = useRuntime();
  const grantedCategories = useSelector(selectGrantedConsents);
  return (
    <Section title={t('settings:consents')} footnote={useRecipientText()}>
      {CONSENT_CATEGORIES.map((category) => (
        <SwitchRow
          key={category}
          icon={CONSENT_ICONS[category]}
          title={t(`${category}.title`)}
          subtitle={t(`${category}.data`)}
          value={grantedCategories.includes(category)}
          onValueChange={(granted) => consent.setConsent(category, granted)}
        />
      ))}
    </Section>
  );
}
