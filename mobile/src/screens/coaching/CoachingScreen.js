import { useSelector } from 'react-redux';
import { selectOwnerKey } from '../../redux/slices/workspaceSlice';
import CoachingOverview from './components/CoachingOverview';
import RoleplayConversation from './components/RoleplayConversation';

/** A roleplay runs inside the tab, so that Settings, where consent is withdrawn, stays reachable. */
export default function CoachingScreen({ navigation, route }) {
  const ownerKey = useSelector(selectOwnerKey);
  const setup = route.params?.roleplay;

  function closeRoleplay(sessionId) {
    navigation.setParams({ roleplay: undefined });
    if (sessionId) navigation.navigate('CoachingResult', { sessionId });
  }

  if (!setup) return <CoachingOverview />;
  // A change of workspace restarts the roleplay, so that its context never reaches another recipient.
  return <RoleplayConversation key={`${setup.id}:${ownerKey}`} setup={setup} onEnded={closeRoleplay} />;
}
