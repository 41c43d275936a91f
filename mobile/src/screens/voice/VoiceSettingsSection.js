export default function VoiceSettingsSection() {
  return null;
}
