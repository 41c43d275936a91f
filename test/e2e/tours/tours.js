import { tourAnswers, tourVoice } from './phone/assistantTours.js';
import { tourCoaching } from './phone/coachingTour.js';
import { tourConnection } from './phone/connectionTour.js';
import { tourContacts } from './phone/contactTour.js';
import { tourDemo } from './phone/demoTour.js';
import { tourDrafts, tourRecordSync } from './phone/recordTours.js';
import { tourTasksAndSettings } from './phone/taskTour.js';
import { tourDialogs } from './web/dialogTour.js';
import { tourImport } from './web/importTour.js';
import { tourPages } from './web/pageTour.js';

/** Each tour is called with a driver and the `company` fixture. */
export const TOURS_BY_APP = {
  mobile: {
    demo: tourDemo,
    answer: tourAnswers,
    voice: tourVoice,
    draft: tourDrafts,
    'record sync': tourRecordSync,
    connection: tourConnection,
    'task and settings': tourTasksAndSettings,
    contact: tourContacts,
    coaching: tourCoaching,
  },
  web: { page: tourPages, dialog: tourDialogs, import: tourImport },
};
