import BadgePercent from 'lucide-react-native/icons/badge-percent';
import Handshake from 'lucide-react-native/icons/handshake';
import MapPin from 'lucide-react-native/icons/map-pin';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import PackageX from 'lucide-react-native/icons/package-x';
import Radar from 'lucide-react-native/icons/radar';
import Search from 'lucide-react-native/icons/search';
import Tag from 'lucide-react-native/icons/tag';
import Users from 'lucide-react-native/icons/users';

export const CATEGORY_APPEARANCE = {
  price: { icon: Tag, tone: 'warning' },
  promotion: { icon: BadgePercent, tone: 'warning' },
  launch: { icon: PackagePlus, tone: 'success' },
  discontinuation: { icon: PackageX, tone: 'danger' },
  acquisition: { icon: Handshake, tone: 'violet' },
  location: { icon: MapPin, tone: 'violet' },
  management: { icon: Users, tone: 'violet' },
  keyword: { icon: Search, tone: 'textSecondary' },
  other: { icon: Radar, tone: 'textSecondary' },
};
