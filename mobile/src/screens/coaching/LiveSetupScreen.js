import { getRequiredConsents } from '@roadlark/protocol';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Lock from 'lucide-react-native/icons/lock';
import Mic from 'lucide-react-native/icons/mic';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import ListRow from '../../components/ListRow';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import { selectIsOffline } from '../../redux/slices/workspaceSlice';
import { useRuntime } from '../../runtime/RuntimeContext';
import OptionRow from './components/OptionRow';

const FACT_ICONS = { samePhone: PhoneOff, hints: Lightbulb, storage: Lock };

export default function LiveSetupScreen({ navigation }) {
  const { t } = useTranslation('coaching');
  const { consent } = useRuntime();
  const isOffline = useSelector(selectIsOffline);
  const [isConfirmed, setIsConfirmed] = useState(false);

  async function startSession() {
    if (await consent.requestConsents(getRequiredConsents({ scenario: 'live' }))) navigation.replace('LiveSession');
  }

  const footer = (
    <>
      <OptionRow
        role="checkbox"
        title={t('live.confirmation')}
        isChecked={isConfirmed}
        onPress={() => setIsConfirmed(!isConfirmed)}
      />
      <Button icon={Mic} label={t('live.start')} disabled={!isConfirmed || isOffline} onPress={startSession} />
    </>
  );
  return (
    <Screen title={t('live.title')} footer={footer}>
      {isOffline && <Banner icon={CloudOff} text={t('live.offline')} />}
      <Banner icon={TriangleAlert} text={t('live.notice')} />
      <Section>
        {Object.entries(FACT_ICONS).map(([name, icon]) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`live.facts.${name}.title`)}
            subtitle={t(`live.facts.${name}.text`)}
          />
        ))}
      </Section>
    </Screen>
  );
}
