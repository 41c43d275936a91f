import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Screen from '../../components/Screen';
import TextField from '../../components/TextField';
import { translateError } from '../../i18n/translateError';
import QrScanner from './QrScanner';
import { usePairing } from './usePairing';

export default function ConnectScreen({ navigation }) {
  const { t } = useTranslation('connect');
  const [error, setError] = useState(null);
  const { control, handleSubmit } = useForm({ defaultValues: { link: '' } });
  const { pairWithLink, isConnecting } = usePairing({
    onConnected: () => navigation.isFocused() && navigation.goBack(),
    onError: setError,
  });

  function startPairing(text) {
    setError(null);
    pairWithLink(text);
  }

  const submitLink = handleSubmit(({ link }) => startPairing(link));
  const footer = (
    <>
      {error && <Banner tone="danger" icon={CircleAlert} text={translateError(t, error)} />}
      <Button
        variant="secondary"
        label={t(isConnecting ? 'connecting' : 'useLink')}
        isLoading={isConnecting}
        onPress={submitLink}
      />
    </>
  );
  return (
    <Screen title={t('common:connectCompany')} footer={footer}>
      <AppText tone="textSecondary">{t('instructions')}</AppText>
      <QrScanner onScan={startPairing} />
      <TextField
        control={control}
        name="link"
        rules={{ required: 'connect:linkRequired' }}
        label={t('linkLabel')}
        placeholder="roadlark://connect?…"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={submitLink}
      />
    </Screen>
  );
}
