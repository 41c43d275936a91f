import { splitQuotedAdvice } from '@roadlark/assistant';
import { SCORE_PARTS } from '@roadlark/protocol';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import SectionTitle from '../../../components/SectionTitle';
import ValueBar from '../../../components/ValueBar';
import { getScoreTone } from '../coachingAppearance';
import { useSessionLabels } from '../hooks/useSessionLabels';
import ScoreRing from './ScoreRing';

function ScoreBar({ label, score }) {
  return (
    <View accessible className="gap-1.5">
      <View className="flex-row justify-between gap-3">
        <AppText variant="label" className="shrink">
          {label}
        </AppText>
        <AppText variant="label" tone="textSecondary">
          {score}
        </AppText>
      </View>
      <ValueBar fraction={score / 100} tone={getScoreTone(score)} />
    </View>
  );
}

function TipCard({ tip }) {
  const { quote, advice } = splitQuotedAdvice(tip);
  return (
    <Card testID="roleplay-tip" className="gap-3">
      <View className="border-l-2 border-brand pl-3">
        <AppText variant="label" tone="textSecondary">
          {quote}
        </AppText>
      </View>
      <AppText>{advice}</AppText>
    </Card>
  );
}

export default function RoleplayResult({ session }) {
  const { t } = useTranslation('coaching');
  const { title, goal } = useSessionLabels(session);
  const { scoreParts, isGoalReached, tips } = session.details;
  return (
    <>
      <View className="items-center gap-1 pb-2">
        <ScoreRing score={session.score} />
        <AppText role="heading" variant="heading" className="pt-2">
          {t(isGoalReached ? 'result.goalReached' : 'result.goalMissed')}
        </AppText>
        <AppText variant="caption" tone="textSecondary" className="text-center">{`${title} · ${goal}`}</AppText>
        <AppText className="px-2 pt-1 text-center">{session.summary}</AppText>
      </View>
      <Card className="gap-3">
        {SCORE_PARTS.map((part) => (
          <ScoreBar key={part} label={t(`parts.${part}`)} score={scoreParts[part]} />
        ))}
      </Card>
      <SectionTitle text={t('result.tips')} />
      {tips.map((tip) => (
        <TipCard key={tip} tip={tip} />
      ))}
    </>
  );
}
