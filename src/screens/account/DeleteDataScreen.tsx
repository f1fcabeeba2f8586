export default function DeleteDataScreen() {
  return null;
}
