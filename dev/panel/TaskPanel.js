import { View } from 'react-native';
import Chip from '../../mobile/src/components/Chip';
import ListRow from '../../mobile/src/components/ListRow';
import Section from '../../mobile/src/components/Section';
import SwitchRow from '../../mobile/src/components/SwitchRow';
import { useObservableState } from '../standIns/observableState';

const ACTION_LABELS = { open: 'Open', done: 'Done', snooze: 'Snooze' };

export default function TaskPanel({ services: { notifier } }) {
  const { notifications, isDenied } = useObservableState(notifier.simulation);

  function setDenied(value) {
    notifier.setPermission({ isGranted: !value, canAskAgain: false });
    notifier.simulation.updateState({ isDenied: value });
  }

  return (
    <Section title="Notifications">
      {notifications.map(({ id, taskId, title, body }) => (
        <View key={id}>
          <ListRow title={title} subtitle={body} />
          <View className="flex-row gap-2 px-4 pb-3">
            {Object.entries(ACTION_LABELS).map(([action, label]) => (
              <Chip key={action} label={label} onPress={() => notifier.emitResponse({ taskId, action })} />
            ))}
          </View>
        </View>
      ))}
      <SwitchRow title="Deny notifications" value={isDenied} onValueChange={setDenied} />
    </Section>
  );
}
