export default function VoiceDock({ renderComposer }) {
  return renderComposer();
}
