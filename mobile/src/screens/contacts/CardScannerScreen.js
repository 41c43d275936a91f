import CircleCheck from 'lucide-react-native/icons/circle-check';
import ScanLine from 'lucide-react-native/icons/scan-line';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import CameraAccessCard from '../../components/CameraAccessCard';
import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import Skeleton from '../../components/Skeleton';
import { useCameraPermission } from '../../hooks/useCameraPermission';
import { translateError } from '../../i18n/translateError';
import CardCamera from './components/CardCamera';
import ContactForm from './components/ContactForm';
import { useContactForm } from './hooks/useContactForm';

export default function CardScannerScreen() {
  const { t } = useTranslation('contacts');
  const { permission, isDenied, grantAccess } = useCameraPermission();
  // The form outlives the camera view, so that typed text survives a retry and a visit to the system settings.
  const form = useContactForm();
  const [step, setStep] = useState({ name: 'start' });
  const openCamera = () => setStep({ name: 'camera' });
  const openForm = () => setStep({ name: 'manual' });
  const isScanning = step.name === 'camera' || (step.name === 'start' && !form.isDirty);
  const accessCard = (
    <CameraAccessCard
      text={t(isDenied ? 'scanner.denied' : 'scanner.reason')}
      isDenied={isDenied}
      onGrantAccess={grantAccess}
    />
  );

  function reviewCard(card) {
    form.applyCard(card);
    setStep({ name: 'review' });
  }

  if (isScanning && permission?.isGranted) {
    return (
      <Screen title={t('scanner.title')} isScrollable={false}>
        <CardCamera
          onCard={reviewCard}
          onError={(error) => setStep({ name: 'failure', error })}
          onEnterManually={openForm}
        />
      </Screen>
    );
  }
  if (isScanning && !isDenied) {
    return (
      <Screen title={t('scanner.title')}>
        {permission ? accessCard : <Skeleton cardCount={1} />}
        <Button variant="tonal" label={t('scanner.manual')} onPress={openForm} />
      </Screen>
    );
  }
  return (
    <ContactForm
      form={form}
      title={t('form.newTitle')}
      actions={
        !isDenied && (
          <IconButton icon={ScanLine} tone="brandText" label={t('scanner.openCamera')} onPress={openCamera} />
        )
      }
    >
      {isDenied && accessCard}
      {step.name === 'review' && <Banner icon={CircleCheck} tone="success" text={t('scanner.review')} />}
      {step.name === 'failure' && (
        <Banner
          icon={TriangleAlert}
          text={translateError(t, step.error)}
          actionLabel={t('scanner.retry')}
          onAction={openCamera}
        />
      )}
    </ContactForm>
  );
}
