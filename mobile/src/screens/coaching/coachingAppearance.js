import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import Clock from 'lucide-react-native/icons/clock';
import Flame from 'lucide-react-native/icons/flame';
import Handshake from 'lucide-react-native/icons/handshake';
import Headset from 'lucide-react-native/icons/headset';
import Scale from 'lucide-react-native/icons/scale';
import Search from 'lucide-react-native/icons/search';
import ShieldQuestionMark from 'lucide-react-native/icons/shield-question-mark';
import Signature from 'lucide-react-native/icons/signature';
import Tag from 'lucide-react-native/icons/tag';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';
import UserCheck from 'lucide-react-native/icons/user-check';

export const PERSONA_APPEARANCES = {
  scepticalBuyer: { icon: ShieldQuestionMark, tone: 'info' },
  priceNegotiator: { icon: Scale, tone: 'warning' },
  busyGatekeeper: { icon: Clock, tone: 'violet' },
  competitorLoyalist: { icon: Handshake, tone: 'success' },
  upsetCustomer: { icon: Flame, tone: 'danger' },
};

export const LIVE_APPEARANCE = { icon: Headset, tone: 'violet' };

export const GOAL_ICONS = { bookMeeting: CalendarCheck, discoverNeeds: Search, defendPrice: Tag, closeDeal: Signature };

export const SIGNAL_APPEARANCES = {
  price: { icon: Tag, tone: 'warning' },
  competitor: { icon: Scale, tone: 'warning' },
  timing: { icon: Clock, tone: 'warning' },
  authority: { icon: UserCheck, tone: 'warning' },
  need: { icon: CircleSlash, tone: 'warning' },
  trust: { icon: ShieldQuestionMark, tone: 'warning' },
  buyingSignal: { icon: ThumbsUp, tone: 'success' },
};

export function getScoreTone(score) {
  if (score >= 70) return 'success';
  return score >= 40 ? 'info' : 'warning';
}
