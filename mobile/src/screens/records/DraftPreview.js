export default function DraftPreview() {
  return null;
}
