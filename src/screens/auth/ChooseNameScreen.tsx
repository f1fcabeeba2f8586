export default function ChooseNameScreen() {
  return null;
}
