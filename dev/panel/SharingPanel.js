export default function SharingPanel() {
  return null;
}
