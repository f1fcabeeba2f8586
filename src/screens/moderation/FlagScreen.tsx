export default function FlagScreen() {
  return null;
}
