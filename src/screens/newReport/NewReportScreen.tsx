export default function NewReportScreen() {
  return null;
}
