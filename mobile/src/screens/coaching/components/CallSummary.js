import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import IconTile from '../../../components/IconTile';
import ListRow from '../../../components/ListRow';
import Section from '../../../components/Section';
import TaskChips from '../../../components/TaskChips';
import { LIVE_APPEARANCE, SIGNAL_APPEARANCES } from '../coachingAppearance';
import { useSessionLabels } from '../hooks/useSessionLabels';

export default function CallSummary({ session }) {
  const { t } = useTranslation('coaching');
  const { title, time } = useSessionLabels(session);
  const { id, summary, hints, startedAt, endedAt } = session;
  const { objections, tasks } = session.details;
  const minutes = Math.max(1, Math.round((Date.parse(endedAt) - Date.parse(startedAt)) / 60_000));
  return (
    <>
      <Card className="gap-3">
        <View className="flex-row items-center gap-3">
          <IconTile {...LIVE_APPEARANCE} />
          <View className="flex-1">
            <AppText variant="strong">{title}</AppText>
            <AppText variant="caption" tone="textSecondary">{`${time} · ${t('result.duration', { minutes })}`}</AppText>
          </View>
        </View>
        <AppText testID="call-summary" selectable>
          {summary}
        </AppText>
      </Card>
      {tasks.length > 0 && (
        <Section title={t('result.nextSteps')}>
          <View className="p-4">
            <TaskChips tasks={tasks} source="coaching" sourceId={id} />
          </View>
        </Section>
      )}
      {objections.length > 0 && (
        <Section title={t('result.objections')}>
          {objections.map(({ signalType, text }) => (
            <ListRow
              key={text}
              icon={SIGNAL_APPEARANCES[signalType].icon}
              title={t(`signals.${signalType}`)}
              subtitle={text}
            />
          ))}
        </Section>
      )}
      {hints.length > 0 && (
        <Section title={t('result.hints')}>
          {hints.map((hint) => (
            <ListRow key={hint} title={hint} />
          ))}
        </Section>
      )}
    </>
  );
}
