export default function MyReportsScreen() {
  return null;
}
