export default function BlockedPeopleScreen() {
  return null;
}
