export default function VoicePanel() {
  return null;
}
