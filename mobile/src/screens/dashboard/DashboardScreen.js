import { countDaysBetween } from '@roadlark/assistant';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import ErrorState from '../../components/ErrorState';
import Screen from '../../components/Screen';
import SectionTitle from '../../components/SectionTitle';
import Skeleton from '../../components/Skeleton';
import TaskRow from '../../components/TaskRow';
import { useGetDashboardQuery } from '../../redux/endpoints/taskEndpoints';
import { ToughJobHeader, ToughJobPrompt, getTaskCardClasses } from '../tasks/components/ToughJob';
import ActivityRing from './components/ActivityRing';
import DashboardLinks from './components/DashboardLinks';
import TodayTasks from './components/TodayTasks';
import WeekChart from './components/WeekChart';

export default function DashboardScreen({ navigation }) {
  const { t } = useTranslation('dashboard');
  const { data, error, refetch } = useGetDashboardQuery();
  if (error || !data) {
    return (
      <Screen isTab title={t('title')}>
        {error ? <ErrorState error={error} onRetry={refetch} /> : <Skeleton />}
      </Screen>
    );
  }

  const { time, weeks, rings, toughJob, todayTasks, earlierTaskCount } = data;
  const { weekNumber, endDate } = weeks.at(-1);
  const remainingDays = t('remainingDays', { count: countDaysBetween(time.today, endDate) + 1 });
  return (
    <Screen isTab title={t('title')}>
      <Card className="gap-4">
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <AppText role="heading" variant="strong">
            {t('thisWeek')}
          </AppText>
          <AppText variant="caption" tone="textSecondary">{`${t('week', { weekNumber })} · ${remainingDays}`}</AppText>
        </View>
        <View className="flex-row gap-3">
          {rings.map((ring) => (
            <ActivityRing key={ring.metric} ring={ring} onPress={() => navigation.navigate('Goals')} />
          ))}
        </View>
      </Card>
      <DashboardLinks />
      <ToughJobHeader streak={toughJob.streak} className="pt-1" />
      {toughJob.task ? (
        <TaskRow task={toughJob.task} className={getTaskCardClasses(toughJob.task)} />
      ) : (
        <ToughJobPrompt toughJob={toughJob} />
      )}
      <SectionTitle text={t('tasks:sections.today')} />
      <TodayTasks tasks={todayTasks} earlierTaskCount={earlierTaskCount} />
      <SectionTitle text={t('history')} />
      <WeekChart weeks={weeks} rings={rings} />
    </Screen>
  );
}
