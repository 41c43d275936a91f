export default function CoachingScreen() {
  return null;
}
