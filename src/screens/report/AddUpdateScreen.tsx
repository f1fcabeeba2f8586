export default function AddUpdateScreen() {
  return null;
}
