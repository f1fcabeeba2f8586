export default function EditReportScreen() {
  return null;
}
