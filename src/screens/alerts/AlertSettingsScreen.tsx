export default function AlertSettingsScreen() {
  return null;
}
