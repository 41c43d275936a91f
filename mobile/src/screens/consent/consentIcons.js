import ChartColumn from 'lucide-react-native/icons/chart-column';
import Contact from 'lucide-react-native/icons/contact';
import Mic from 'lucide-react-native/icons/mic';
import PhoneCall from 'lucide-react-native/icons/phone-call';

export const CONSENT_ICONS = { audio: Mic, salesData: ChartColumn, contacts: Contact, callAudio: PhoneCall };
