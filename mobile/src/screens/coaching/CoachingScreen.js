import { useState } from 'react';
import { useSelector } from 'react-redux';
import { selectOwnerKey } from '../../redux/slices/workspaceSlice';
import CoachingOverview from './components/CoachingOverview';
import RoleplayConversation from './components/RoleplayConversation';

/** A roleplay runs inside the tab, so that Settings, where consent is withdrawn, stays reachable. */
export default function CoachingScreen({ navigation, route }) {
  const ownerKey = useSelector(selectOwnerKey);
  const [setup, setSetup] = useState(null);
  const requestedSetup = route.params?.roleplay;
  // A press on the tab clears its params, so the set-up is kept in state.
  if (requestedSetup && requestedSetup.id !== setup?.id) setSetup(requestedSetup);
  // A change of workspace ends the roleplay, so that its context never reaches another recipient.
  else if (setup && !setup.isClosed && setup.ownerKey !== ownerKey) setSetup({ ...setup, isClosed: true });

  function closeRoleplay(sessionId) {
    setSetup({ ...setup, isClosed: true });
    if (sessionId) navigation.navigate('CoachingResult', { sessionId });
  }

  if (!setup || setup.isClosed) return <CoachingOverview />;
  return <RoleplayConversation key={setup.id} setup={setup} onEnded={closeRoleplay} />;
}
