export default function PhoneCodeScreen() {
  return null;
}
