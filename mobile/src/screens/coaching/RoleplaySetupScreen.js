import { ROLEPLAY_GOALS, ROLEPLAY_PERSONAS } from '@roadlark/protocol';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Mic from 'lucide-react-native/icons/mic';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Chip from '../../components/Chip';
import IconTile from '../../components/IconTile';
import Screen from '../../components/Screen';
import SectionTitle from '../../components/SectionTitle';
import { GOAL_ICONS, PERSONA_APPEARANCES } from './coachingAppearance';
import OptionRow from './components/OptionRow';
import { useStartRoleplay } from './hooks/useStartRoleplay';

export default function RoleplaySetupScreen({ route }) {
  const { t } = useTranslation('coaching');
  const startRoleplay = useStartRoleplay();
  const [persona, setPersona] = useState(route.params?.persona ?? ROLEPLAY_PERSONAS[0]);
  const [goal, setGoal] = useState(route.params?.goal ?? ROLEPLAY_GOALS[0]);
  const footer = (
    <View className="flex-row gap-2">
      <Button
        variant="secondary"
        icon={Keyboard}
        label={t('setup.startText')}
        onPress={() => startRoleplay({ persona, goal, inputMode: 'text' })}
      />
      <Button
        icon={Mic}
        label={t('setup.startVoice')}
        onPress={() => startRoleplay({ persona, goal, inputMode: 'voice' })}
        className="flex-1"
      />
    </View>
  );
  return (
    <Screen title={t('setup.title')} footer={footer}>
      <SectionTitle text={t('setup.goal')} />
      <View role="radiogroup" aria-label={t('setup.goal')} className="flex-row flex-wrap gap-2">
        {ROLEPLAY_GOALS.map((value) => (
          <Chip
            key={value}
            icon={GOAL_ICONS[value]}
            label={t(`goals.${value}.title`)}
            isSelected={value === goal}
            onPress={() => setGoal(value)}
            isGridCell
          />
        ))}
      </View>
      <AppText variant="caption" tone="textSecondary" className="px-1">
        {t(`goals.${goal}.text`)}
      </AppText>
      <SectionTitle text={t('setup.persona')} />
      <View role="radiogroup" aria-label={t('setup.persona')} className="gap-2">
        {ROLEPLAY_PERSONAS.map((value) => (
          <OptionRow
            key={value}
            role="radio"
            leading={<IconTile {...PERSONA_APPEARANCES[value]} />}
            title={t(`personas.${value}.title`)}
            text={t(`personas.${value}.text`)}
            isChecked={value === persona}
            onPress={() => setPersona(value)}
          />
        ))}
      </View>
    </Screen>
  );
}
