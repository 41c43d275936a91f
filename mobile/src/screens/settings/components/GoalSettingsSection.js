export default function GoalSettingsSection() {
  return null;
}
