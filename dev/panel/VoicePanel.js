import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import PhoneIncoming from 'lucide-react-native/icons/phone-incoming';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import AppTextInput from '../../mobile/src/components/AppTextInput';
import Badge from '../../mobile/src/components/Badge';
import Button from '../../mobile/src/components/Button';
import Chip from '../../mobile/src/components/Chip';
import ListRow from '../../mobile/src/components/ListRow';
import Section from '../../mobile/src/components/Section';
import SwitchRow from '../../mobile/src/components/SwitchRow';
import { showToast } from '../../mobile/src/components/toasts';
import { useObservableState } from '../standIns/observableState';

const SAMPLES = {
  Question: 'Revenue by region last year',
  Report: 'Visited Hotel Lindenhof today. They liked the new espresso. I need to send samples by Friday. Done',
  Save: 'Save',
  Frage: 'Umsatz nach Region im letzten Jahr',
  Bericht: 'Heute beim Hotel Lindenhof gewesen. Der neue Espresso kam gut an. Ich schicke bis Freitag Muster. Fertig',
  Speichern: 'Speichern',
};

function SimulatedMicrophone({ simulation }) {
  const { isOpen, isUserSpeaking } = useObservableState(simulation);
  const [text, setText] = useState(SAMPLES.Question);
  const [isWaiting, setIsWaiting] = useState(false);

  // One mouse cannot hold the app's button and press Speak, so a sentence can wait for the microphone to open.
  useEffect(() => {
    if (!isWaiting) return undefined;
    const unsubscribe = simulation.subscribe(() => {
      if (!simulation.getState().isOpen) return;
      unsubscribe();
      setIsWaiting(false);
      simulation.speakText(text);
    });
    return unsubscribe;
  }, [isWaiting, simulation, text]);

  return (
    <View className="gap-2 p-3">
      <Badge
        icon={isOpen ? Mic : MicOff}
        tone={isOpen ? 'success' : 'textSecondary'}
        label={isOpen ? 'The app is listening' : 'The app is not listening'}
        className="self-start"
      />
      <View className="flex-row flex-wrap gap-2">
        {Object.entries(SAMPLES).map(([label, sample]) => (
          <Chip key={label} label={label} aria-label={`Sample: ${label}`} onPress={() => setText(sample)} />
        ))}
      </View>
      <AppTextInput
        aria-label="Sentence to speak"
        multiline
        value={text}
        onChangeText={setText}
        className="h-20 rounded-2xl border border-border bg-surfaceRaised px-3 py-2"
      />
      <View className="flex-row gap-2">
        <Button label="Speak" disabled={isUserSpeaking || !text.trim()} onPress={() => simulation.speakText(text)} />
        <Button
          variant="secondary"
          label={isWaiting ? 'Waiting for the app…' : 'Speak on next press'}
          disabled={isOpen || !text.trim()}
          onPress={() => setIsWaiting(!isWaiting)}
          className="flex-1"
        />
      </View>
    </View>
  );
}

export default function VoicePanel({ services }) {
  const { simulation } = services.voice;
  const state = useObservableState(simulation);
  const bindSwitch = (name) => ({
    value: state[name],
    onValueChange: (value) => simulation.updateState({ [name]: value }),
  });

  async function changeRealMicrophone(isRequested) {
    const usesRealMicrophone = isRequested && (await simulation.canRecognizeLocally());
    simulation.updateState({ usesRealMicrophone });
    if (isRequested && !usesRealMicrophone)
      showToast('This browser has no on-device speech recognition installed.', { type: 'error' });
  }

  return (
    <Section title="Microphone and speaker">
      <SimulatedMicrophone simulation={simulation} />
      <ListRow title="Last spoken by the app" subtitle={state.captions.slice(-3).join(' ') || 'Nothing yet.'} />
      <ListRow icon={PhoneIncoming} title="Receive a phone call" onPress={() => simulation.endRun('interrupted')} />
      <SwitchRow title="Mute the speaker" {...bindSwitch('isMuted')} />
      <SwitchRow title="Microphone hears the speaker" {...bindSwitch('hasEcho')} />
      <SwitchRow title="Deny microphone access" {...bindSwitch('isDenied')} />
      <SwitchRow title="Language pack missing" {...bindSwitch('isLanguageMissing')} />
      <SwitchRow
        title="Use my real microphone"
        subtitle="Only where the browser recognises speech on this computer."
        value={state.usesRealMicrophone}
        onValueChange={changeRealMicrophone}
      />
    </Section>
  );
}
