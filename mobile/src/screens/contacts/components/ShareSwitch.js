import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Button from '../../../components/Button';
import Section from '../../../components/Section';
import SwitchRow from '../../../components/SwitchRow';
import { selectGrantedConsents } from '../../../redux/slices/consentSlice';
import { useRuntime } from '../../../runtime/RuntimeContext';

/** Turns on only after the contacts consent is granted. */
export default function ShareSwitch({ value, onChange }) {
  const { t } = useTranslation('contacts');
  const { consent } = useRuntime();
  const isPaused = !useSelector(selectGrantedConsents).includes('contacts') && value;
  const requestConsent = () => consent.requestConsents(['contacts']);
  return (
    <>
      <Section footnote={t(`sharing.${isPaused ? 'paused' : value ? 'on' : 'off'}`)}>
        <SwitchRow
          icon={Sparkles}
          title={t('sharing.title')}
          value={value}
          onValueChange={async (isShared) => (!isShared || (await requestConsent())) && onChange(isShared)}
        />
      </Section>
      {isPaused && <Button variant="secondary" label={t('sharing.resume')} onPress={requestConsent} />}
    </>
  );
}
