import CoachingResultScreen from './CoachingResultScreen';
import LiveSessionScreen from './LiveSessionScreen';
import LiveSetupScreen from './LiveSetupScreen';
import RoleplaySetupScreen from './RoleplaySetupScreen';

export const coachingRoutes = {
  RoleplaySetup: RoleplaySetupScreen,
  LiveSetup: LiveSetupScreen,
  LiveSession: LiveSessionScreen,
  CoachingResult: CoachingResultScreen,
};
