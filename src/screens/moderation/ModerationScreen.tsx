export default function ModerationScreen() {
  return null;
}
