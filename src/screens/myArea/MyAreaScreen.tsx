export default function MyAreaScreen() {
  return null;
}
