import { StyleSheet } from 'react-native';
import { getFailureMessage } from '../../api/errorMessages';
import type {
  ExportReportsCsvData,
  ExportReportsGeojsonData,
  ReportCategory,
  StatisticsResponse,
} from '../../api/generated';
import { client } from '../../api/generated/client.gen';
import { spacing } from '../../config/theme';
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
import ExportCategoryRow from './ExportCategoryRow';

type Props = {
  statistics: StatisticsResponse;
  params: AreaParams;
  /** Undefined for all categories. */
  category: ReportCategory | undefined;
  onChangeCategory(category: ReportCategory | undefined): void;
};

type ExportPath = ExportReportsCsvData['url'] | ExportReportsGeojsonData['url'];

export default function OpenDataLinks({
  statistics,
  params,
  category,
  onChangeCategory,
}: Props) {
  const isOffline = useIsOffline();
  // Undefined (all categories) if `category` is unset or has no reports here.
  const selection = statistics.categories.find(
    item => item.category === category,
  );
  const rowCount = (selection ?? statistics).reportCount;

  function downloadExport(url: ExportPath) {
    if (isOffline) {
      showToast(getFailureMessage('network_error'), 'error');
      return;
    }
    const query = { ...params, category: selection?.category };
    openUrl(client.buildUrl({ url, query }));
  }

  const downloadIcon = <Icon name="tray-arrow-down" color="textMuted" />;

  return (
    <Card style={styles.card}>
      <ExportCategoryRow
        statistics={statistics}
        selection={selection}
        onChange={onChangeCategory}
      />
      {rowCount > statistics.exportRowLimit ? (
        <Notice
          tone="warning"
          message={`A download holds up to ${formatCount(
            statistics.exportRowLimit,
            'report',
          )}. Choose one category, a shorter period or a smaller area.`}
          style={styles.notice}
        />
      ) : (
        <>
          <Divider />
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
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 2 },
  notice: { marginBottom: spacing.md },
});
