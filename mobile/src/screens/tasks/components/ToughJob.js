import { useNavigation } from '@react-navigation/native';
import Flame from 'lucide-react-native/icons/flame';
import Plus from 'lucide-react-native/icons/plus';
import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Badge from '../../../components/Badge';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import { useTaskActions } from '../../../hooks/useTaskActions';

export const getTaskCardClasses = ({ isTough }) =>
  `select-none rounded-card border bg-surface ${isTough ? 'border-warning/60' : 'border-border'}`;

export function ToughJobHeader({ streak: { current, best }, className = '' }) {
  const { t } = useTranslation('tasks');
  return (
    <View className={`flex-row flex-wrap items-center gap-1.5 px-1 ${className}`}>
      <AppText role="heading" variant="strong" className="grow">
        {t('sections.tough')}
      </AppText>
      <Badge
        icon={Flame}
        tone={current > 0 ? 'warning' : 'textSecondary'}
        label={t('tough.streak', { count: current })}
      />
      {best > 0 && <Badge icon={Trophy} tone="textSecondary" label={t('tough.best', { count: best })} />}
    </View>
  );
}

/** Stands in for the tough job while none is set: today's result, and the task that the app proposes next. */
export function ToughJobPrompt({ toughJob: { candidate, isCompletedToday }, className = '' }) {
  const { t } = useTranslation('tasks');
  const navigation = useNavigation();
  const { toggleTough } = useTaskActions();
  return (
    <Card className={`gap-3 ${className}`}>
      <AppText variant="label" tone={isCompletedToday ? 'success' : 'textSecondary'}>
        {t(isCompletedToday ? 'tough.completedToday' : 'tough.introduction')}
      </AppText>
      {candidate && (
        <>
          <View className="gap-0.5">
            <AppText variant="strong" numberOfLines={2}>
              {candidate.title}
            </AppText>
            <AppText variant="caption" tone="textSecondary">
              {t('tough.reason', { count: candidate.postponeCount })}
            </AppText>
          </View>
          <Button
            variant="secondary"
            icon={Flame}
            label={t('actions.setTough')}
            onPress={() => toggleTough(candidate)}
          />
        </>
      )}
      {!candidate && !isCompletedToday && (
        <Button
          variant="secondary"
          icon={Plus}
          label={t('tough.add')}
          onPress={() => navigation.navigate('TaskForm', { isTough: true })}
        />
      )}
    </Card>
  );
}
