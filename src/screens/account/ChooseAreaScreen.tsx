export default function ChooseAreaScreen() {
  return null;
}
