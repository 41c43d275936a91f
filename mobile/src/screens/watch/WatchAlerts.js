export default function WatchAlerts() {
  return null;
}
