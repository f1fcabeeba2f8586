export default function VerifyContactScreen() {
  return null;
}
