export default function TaskPanel() {
  return null;
}
