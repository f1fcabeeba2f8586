export default function ResolveReportScreen() {
  return null;
}
