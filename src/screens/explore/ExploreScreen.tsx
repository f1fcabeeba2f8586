export default function ExploreScreen() {
  return null;
}
