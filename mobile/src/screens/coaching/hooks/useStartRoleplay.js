import { useNavigation } from '@react-navigation/native';
import { getRequiredConsents } from '@roadlark/protocol';
import { selectOwnerKey } from '../../../redux/slices/workspaceSlice';
import { useRuntime } from '../../../runtime/RuntimeContext';

/** Returns a function that asks for consent and opens a roleplay for `{ persona, goal, inputMode }`. */
export function useStartRoleplay() {
  const navigation = useNavigation();
  const { consent, services, select } = useRuntime();
  return async (setup) => {
    if (!(await consent.requestConsents(getRequiredConsents({ scenario: 'roleplay' })))) return;
    const roleplay = { ...setup, id: services.createId(), ownerKey: select(selectOwnerKey) };
    navigation.popTo('Tabs', { screen: 'Coaching', params: { roleplay } });
  };
}
