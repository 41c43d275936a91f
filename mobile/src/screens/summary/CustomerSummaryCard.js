export default function CustomerSummaryCard() {
  return null;
}
