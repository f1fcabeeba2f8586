export default function ResetPasswordScreen() {
  return null;
}
