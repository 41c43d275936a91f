import GoalsScreen from '../dashboard/GoalsScreen';
import PrivacyScreen from '../settings/PrivacyScreen';
import TaskFormScreen from './TaskFormScreen';

export const taskRoutes = { TaskForm: TaskFormScreen, Goals: GoalsScreen, Privacy: PrivacyScreen };
