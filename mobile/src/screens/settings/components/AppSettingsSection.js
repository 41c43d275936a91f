export default function AppSettingsSection() {
  return null;
}
