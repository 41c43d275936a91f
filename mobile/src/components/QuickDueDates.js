import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { readCurrentTime } from '../domain/localCalendar';
import { listQuickDueDates } from '../domain/taskInput';
import { useServices } from '../runtime/RuntimeContext';
import Chip from './Chip';

export default function QuickDueDates({ onSelect }) {
  const { t } = useTranslation('tasks');
  const { clock } = useServices();
  const listOptions = () => listQuickDueDates(readCurrentTime(clock));
  // The clock is read again on press, because the screen may have been open for a while.
  const selectOption = (option) => onSelect((listOptions().find(({ name }) => name === option.name) ?? option).dueAt);
  return (
    <View className="flex-row flex-wrap gap-2">
      {listOptions().map((option) => (
        <Chip
          key={option.name}
          label={t(`quickDates.${option.name}`)}
          onPress={() => selectOption(option)}
          isGridCell
        />
      ))}
    </View>
  );
}
