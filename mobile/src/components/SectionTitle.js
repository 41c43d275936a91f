import AppText from './AppText';

export default function SectionTitle({ text }) {
  return (
    <AppText role="heading" variant="strong" className="px-1 pt-1">
      {text}
    </AppText>
  );
}
