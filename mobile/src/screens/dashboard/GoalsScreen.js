import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ErrorState from '../../components/ErrorState';
import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import Skeleton from '../../components/Skeleton';
import TextField from '../../components/TextField';
import { showErrorToast } from '../../components/toasts';
import { TONE_BACKGROUNDS } from '../../components/toneBackgrounds';
import { createFormResolver } from '../../domain/formResolver';
import { MAX_TARGET, METRICS, MIN_TARGET, goalsSchema } from '../../domain/weeklyGoals';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useGetGoalsQuery, useSaveGoalsMutation } from '../../redux/endpoints/taskEndpoints';
import { METRIC_TONES } from './components/metricTones';

function GoalField({ control, metric }) {
  const { t } = useTranslation('dashboard');
  const { field } = useController({ control, name: metric });
  const label = t(`goals.${metric}`);
  const tone = METRIC_TONES[metric];
  const target = Math.round(Number(field.value)) || 0;

  function renderStepButton(icon, labelKey, step) {
    const nextTarget = Math.min(Math.max(target + step, MIN_TARGET), MAX_TARGET);
    return (
      <IconButton
        icon={icon}
        tone={tone}
        label={t(labelKey, { label })}
        disabled={nextTarget === target}
        onPress={() => field.onChange(String(nextTarget))}
        className={`mt-6 ${TONE_BACKGROUNDS[tone]}`}
      />
    );
  }

  return (
    <Card className="flex-row gap-2">
      <View className="flex-1">
        <TextField selectTextOnFocus control={control} name={metric} label={label} inputMode="numeric" />
      </View>
      {renderStepButton(Minus, 'goals.decrease', -1)}
      {renderStepButton(Plus, 'goals.increase', 1)}
    </Card>
  );
}

function GoalsForm({ goals, navigation }) {
  const { t } = useTranslation('dashboard');
  const [saveGoals] = useSaveGoalsMutation();
  const defaultValues = Object.fromEntries(METRICS.map((metric) => [metric, String(goals[metric])]));
  const { control, handleSubmit, formState } = useForm({ resolver: createFormResolver(goalsSchema), defaultValues });
  const allowLeaving = useDiscardGuard(formState.isDirty);

  async function submitGoals(values) {
    const { error } = await saveGoals(values);
    if (error) return showErrorToast(t, error);
    allowLeaving();
    return navigation.goBack();
  }

  return (
    <Screen
      title={t('goals.title')}
      footer={
        <Button label={t('common:save')} isLoading={formState.isSubmitting} onPress={handleSubmit(submitGoals)} />
      }
    >
      <AppText tone="textSecondary" className="px-1">
        {t('goals.text')}
      </AppText>
      {METRICS.map((metric) => (
        <GoalField key={metric} control={control} metric={metric} />
      ))}
    </Screen>
  );
}

export default function GoalsScreen({ navigation }) {
  const { t } = useTranslation('dashboard');
  const { data: goals, error, refetch } = useGetGoalsQuery();
  if (goals) return <GoalsForm goals={goals} navigation={navigation} />;
  return (
    <Screen title={t('goals.title')}>{error ? <ErrorState error={error} onRetry={refetch} /> : <Skeleton />}</Screen>
  );
}
