import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import IconTile from '../../../components/IconTile';
import { LIVE_APPEARANCE, PERSONA_APPEARANCES, getScoreTone } from '../coachingAppearance';
import { useSessionLabels } from '../hooks/useSessionLabels';

export default function SessionRow({ session, onPress }) {
  const { t } = useTranslation('coaching');
  const { title, goal, time } = useSessionLabels(session);
  const { persona, score } = session;
  const label = [title, goal, time, score !== null && t('result.scoreLabel', { score })].filter(Boolean).join(', ');
  return (
    <Card testID="coaching-session" aria-label={label} onPress={onPress} className="flex-row items-center gap-3">
      <IconTile {...(PERSONA_APPEARANCES[persona] ?? LIVE_APPEARANCE)} />
      <View className="flex-1">
        <AppText variant="strong">{title}</AppText>
        <AppText variant="caption" tone="textSecondary">
          {[goal, time].filter(Boolean).join(' · ')}
        </AppText>
      </View>
      {score !== null && (
        <AppText variant="heading" tone={getScoreTone(score)}>
          {score}
        </AppText>
      )}
    </Card>
  );
}
