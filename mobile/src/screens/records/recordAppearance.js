import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import FileText from 'lucide-react-native/icons/file-text';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Smartphone from 'lucide-react-native/icons/smartphone';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

export const TYPE_APPEARANCE = {
  report: { icon: FileText, tone: 'info' },
  offer: { icon: ReceiptText, tone: 'violet' },
};

export const SYNC_APPEARANCE = {
  local: { icon: Smartphone, tone: 'textSecondary' },
  filed: { icon: CloudCheck, tone: 'success' },
  sending: { icon: CloudUpload, tone: 'info' },
  waiting: { icon: CloudOff, tone: 'warning' },
  disconnected: { icon: CloudOff, tone: 'warning' },
  conflict: { icon: TriangleAlert, tone: 'danger' },
  gone: { icon: TriangleAlert, tone: 'danger' },
  rejected: { icon: TriangleAlert, tone: 'danger' },
};
