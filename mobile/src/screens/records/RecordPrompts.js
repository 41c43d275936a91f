export default function RecordPrompts() {
  return null;
}
