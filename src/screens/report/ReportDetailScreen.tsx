export default function ReportDetailScreen() {
  return null;
}
