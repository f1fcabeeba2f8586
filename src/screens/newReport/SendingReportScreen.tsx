export default function SendingReportScreen() {
  return null;
}
