import { usePreventRemove } from '@react-navigation/native';
import { splitQuotedAdvice } from '@roadlark/assistant';
import EarOff from 'lucide-react-native/icons/ear-off';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Square from 'lucide-react-native/icons/square';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import ListRow from '../../components/ListRow';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import VoiceNotice from '../../components/voice/VoiceNotice';
import VoiceOrb from '../../components/voice/VoiceOrb';
import { translateError } from '../../i18n/translateError';
import { SIGNAL_APPEARANCES } from './coachingAppearance';
import HintCard from './components/HintCard';
import { useLiveCoaching } from './hooks/useLiveCoaching';

const formatElapsedTime = (seconds) => `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;

export default function LiveSessionScreen({ navigation }) {
  const { t } = useTranslation('coaching');
  const isEnded = useRef(false);
  const { voice, error, currentHint, earlierHints, elapsedSeconds, isEnding, endSession, startListening } =
    useLiveCoaching((sessionId) => {
      isEnded.current = true;
      if (sessionId) navigation.replace('CoachingResult', { sessionId });
      else navigation.goBack();
    });
  // Going back acts as Stop, so that the summary is not lost.
  usePreventRemove(true, ({ data }) => (isEnded.current ? navigation.dispatch(data.action) : endSession()));

  const { status, isHearingNothing } = voice.state;
  const isPaused = status === 'idle';
  const footer = (
    <View className="flex-row gap-2">
      <Button
        variant={isPaused ? 'primary' : 'secondary'}
        label={t(isPaused ? 'live.resume' : 'live.pause')}
        disabled={isEnding}
        onPress={() => (isPaused ? startListening() : voice.stop())}
        className="flex-1"
      />
      <Button
        variant="danger"
        icon={Square}
        label={t('live.stop')}
        isLoading={isEnding}
        onPress={endSession}
        className="flex-1"
      />
    </View>
  );
  return (
    <Screen title={t('live.title')} footer={footer}>
      <View className="flex-row items-center gap-2">
        <VoiceOrb status={status} size={44} isUnavailable={isPaused} />
        <AppText
          testID="live-status"
          variant="heading"
          tone={isPaused ? 'textSecondary' : 'brandText'}
          className="flex-1"
        >
          {t(isPaused ? 'live.paused' : 'live.listening')}
        </AppText>
        <AppText role="timer" variant="heading" tone="textSecondary" className="pr-1">
          {formatElapsedTime(elapsedSeconds)}
        </AppText>
      </View>
      {currentHint && <HintCard hint={currentHint} />}
      {isHearingNothing && <Banner icon={EarOff} text={t('live.hearingNothing')} />}
      {error && <Banner icon={TriangleAlert} text={translateError(t, error)} />}
      <VoiceNotice voice={voice} />
      {!currentHint && (
        <EmptyState icon={Lightbulb} tone="textSecondary" title={t('live.waitingTitle')} text={t('live.waitingText')} />
      )}
      {earlierHints.length > 0 && (
        <Section title={t('live.earlierHints')}>
          {earlierHints.map(({ text, signalType }) => {
            const { quote, advice } = splitQuotedAdvice(text);
            return <ListRow key={text} icon={SIGNAL_APPEARANCES[signalType].icon} title={advice} subtitle={quote} />;
          })}
        </Section>
      )}
    </Screen>
  );
}
