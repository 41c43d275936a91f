import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useSelector } from 'react-redux';
import HistoryScreen from '../screens/assistant/HistoryScreen';
import { coachingRoutes } from '../screens/coaching/routes';
import ConnectScreen from '../screens/connect/ConnectScreen';
import { contactRoutes } from '../screens/contacts/routes';
import OnboardingScreen from '../screens/onboarding/OnboardingScreen';
import { recordRoutes } from '../screens/records/routes';
import { taskRoutes } from '../screens/tasks/routes';
import { watchRoutes } from '../screens/watch/routes';
import TabNavigator from './TabNavigator';

const Stack = createNativeStackNavigator();

const ONBOARDING_ROUTES = { Onboarding: OnboardingScreen, OnboardingConnect: ConnectScreen };
const MAIN_ROUTES = {
  Tabs: TabNavigator,
  Connect: ConnectScreen,
  History: HistoryScreen,
  ...coachingRoutes,
  ...contactRoutes,
  ...recordRoutes,
  ...taskRoutes,
  ...watchRoutes,
};

export default function RootNavigator() {
  const hasCompletedOnboarding = useSelector((state) => state.settings.hasCompletedOnboarding);
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {Object.entries(hasCompletedOnboarding ? MAIN_ROUTES : ONBOARDING_ROUTES).map(([name, component]) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  );
}
