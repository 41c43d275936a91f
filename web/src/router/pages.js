import {
  BookA,
  Cpu,
  FileText,
  LayoutDashboard,
  Palette,
  QrCode,
  Radar,
  Smartphone,
  Upload,
  Users,
  Webhook,
} from 'lucide-react';

const definePage = (group, name, icon, loadModule, options) => ({ group, name, icon, loadModule, ...options });
const OPEN_TO_REPS = { isOpenToReps: true };

/** The pages in sidebar order. Each is served at `/<name>/*` and is for admins unless it is open to reps. */
export const PAGES = [
  definePage('sales', 'overview', LayoutDashboard, () => import('../pages/overview/OverviewPage.jsx'), OPEN_TO_REPS),
  definePage('sales', 'records', FileText, () => import('../pages/records/RecordsPage.jsx'), OPEN_TO_REPS),
  definePage('sales', 'watch', Radar, () => import('../pages/watch/WatchPage.jsx')),
  definePage('data', 'import', Upload, () => import('../pages/import/ImportPage.jsx')),
  definePage('data', 'synonyms', BookA, () => import('../pages/synonyms/SynonymsPage.jsx')),
  definePage('access', 'members', Users, () => import('../pages/members/MembersPage.jsx')),
  definePage('access', 'devices', Smartphone, () => import('../pages/devices/DevicesPage.jsx'), OPEN_TO_REPS),
  definePage('access', 'connect', QrCode, () => import('../pages/devices/ConnectPage.jsx'), OPEN_TO_REPS),
  definePage('settings', 'branding', Palette, () => import('../pages/branding/BrandingPage.jsx')),
  definePage('settings', 'webhook', Webhook, () => import('../pages/webhook/WebhookPage.jsx')),
  definePage('settings', 'models', Cpu, () => import('../pages/models/ModelsPage.jsx')),
];
