export default function MarkDuplicateScreen() {
  return null;
}
