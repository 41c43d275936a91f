import assistant from './assistant.json';
import coaching from './coaching.json';
import common from './common.json';
import connect from './connect.json';
import consent from './consent.json';
import contacts from './contacts.json';
import dashboard from './dashboard.json';
import onboarding from './onboarding.json';
import privacy from './privacy.json';
import records from './records.json';
import settings from './settings.json';
import tasks from './tasks.json';
import voice from './voice.json';
import watch from './watch.json';

export default {
  assistant,
  coaching,
  common,
  connect,
  consent,
  contacts,
  dashboard,
  onboarding,
  privacy,
  records,
  settings,
  tasks,
  voice,
  watch,
};
