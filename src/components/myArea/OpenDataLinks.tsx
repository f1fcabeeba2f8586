import { StyleSheet } from 'react-native';
import { getFailureMessage } from '../../api/errorMessages';
import type {
  ExportReportsCsvData,
  ExportReportsGeojsonData,
  StatisticsResponse,
} from '../../api/generated';
import { client } from '../../api/generated/client.gen';
import { useIsOffline } from '../../hooks/device/useIsOffline';
import type { AreaParams } from '../../hooks/statistics/useStatistics';
import { showToast } from '../../stores/toastStore';
import { formatCount } from '../../utils/formatQuantity';
import { openUrl } from '../../utils/openUrl';
import Card from '../ui/Card';
import Divider from '../ui/Divider';
import Icon from '../ui/Icon';
import ListRow from '../ui/ListRow';
import Notice from '../ui/Notice';

type Props = { statistics: StatisticsResponse; params: AreaParams };

type ExportPath = ExportReportsCsvData['url'] | ExportReportsGeojsonData['url'];

export default function OpenDataLinks({ statistics, params }: Props) {
  const isOffline = useIsOffline();

  function downloadExport(url: ExportPath) {
    if (isOffline) {
      showToast(getFailureMessage('network_error'), 'error');
      return;
    }
    openUrl(client.buildUrl({ url, query: params }));
  }

  if (statistics.reportCount > statistics.exportRowLimit) {
    return (
      <Notice
        tone="warning"
        message={`A download holds up to ${formatCount(
          statistics.exportRowLimit,
          'report',
        )}. Choose a shorter period or a smaller area.`}
      />
    );
  }
  const downloadIcon = <Icon name="tray-arrow-down" color="textMuted" />;

  return (
    <Card style={styles.card}>
      <ListRow
        role="link"
        icon="table"
        title="Download CSV"
        subtitle="For Excel and other spreadsheets"
        trailing={downloadIcon}
        onPress={() => downloadExport('/reports/export.csv')}
      />
      <Divider />
      <ListRow
        role="link"
        icon="map-outline"
        title="Download GeoJSON"
        subtitle="For QGIS and other map tools"
        trailing={downloadIcon}
        onPress={() => downloadExport('/reports/export.geojson')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 2 },
});
