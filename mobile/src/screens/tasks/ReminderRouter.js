export default function ReminderRouter() {
  return null;
}
