import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import AssistantScreen from '../screens/assistant/AssistantScreen';
import CoachingScreen from '../screens/coaching/CoachingScreen';
import DashboardScreen from '../screens/dashboard/DashboardScreen';
import RecordPrompts from '../screens/records/RecordPrompts';
import SettingsScreen from '../screens/settings/SettingsScreen';
import ReminderRouter from '../screens/tasks/ReminderRouter';
import TaskListScreen from '../screens/tasks/TaskListScreen';
import WatchAlerts from '../screens/watch/WatchAlerts';
import TabBar from './TabBar';

const Tab = createBottomTabNavigator();
const renderTabBar = (props) => <TabBar {...props} />;

export default function TabNavigator() {
  return (
    <>
      <Tab.Navigator
        initialRouteName="Assistant"
        backBehavior="initialRoute"
        tabBar={renderTabBar}
        screenOptions={{ headerShown: false }}
      >
        <Tab.Screen name="Dashboard" component={DashboardScreen} />
        <Tab.Screen name="Tasks" component={TaskListScreen} />
        <Tab.Screen name="Assistant" component={AssistantScreen} />
        <Tab.Screen name="Coaching" component={CoachingScreen} />
        <Tab.Screen name="Settings" component={SettingsScreen} />
      </Tab.Navigator>
      <RecordPrompts />
      <ReminderRouter />
      <WatchAlerts />
    </>
  );
}
