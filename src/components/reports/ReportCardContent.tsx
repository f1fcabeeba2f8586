import { StyleSheet, View } from 'react-native';
import type { ReportSummary } from '../../api/generated';
import { resolveApiUrl } from '../../api/urls';
import { spacing } from '../../config/theme';
import type { Coordinates } from '../../types/geo';
import { describeReportLocation } from '../../utils/describeReport';
import { formatCompactCount } from '../../utils/formatQuantity';
import Icon from '../ui/Icon';
import Text from '../ui/Text';
import CategoryLabel from './CategoryLabel';
import ReportStatusBadge from './ReportStatusBadge';
import Thumbnail from './Thumbnail';

type Props = {
  report: ReportSummary;
  relativeTime: string;
  /** The point that the distance is measured from. */
  origin?: Coordinates;
};

export default function ReportCardContent({
  report,
  relativeTime,
  origin,
}: Props) {
  return (
    <View style={styles.content}>
      <Thumbnail
        kind={report.mediaKind}
        uri={report.thumbUrl && resolveApiUrl(report.thumbUrl)}
        durationS={report.durationS}
        style={styles.thumbnail}
      />
      <View style={styles.details}>
        <View style={styles.row}>
          <CategoryLabel category={report.category} />
          <Text variant="caption" color="textMuted">
            {relativeTime}
          </Text>
        </View>
        <Text variant="cardTitle" numberOfLines={3}>
          {report.title}
        </Text>
        <Text variant="caption" color="textMuted" style={styles.location}>
          {describeReportLocation(report, origin)}
        </Text>
        <View style={styles.row}>
          <ReportStatusBadge status={report.status} isShort />
          <View style={styles.confirmations}>
            <Icon
              name="hand-back-right-outline"
              size={16}
              color="textSecondary"
            />
            <Text variant="label">
              {formatCompactCount(report.confirmCount)}
            </Text>
          </View>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexDirection: 'row', gap: spacing.md },
  thumbnail: { width: '28%', minHeight: 96 },
  details: { flex: 1, gap: 3 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
  },
  location: { flexGrow: 1, marginBottom: 3 },
  confirmations: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginLeft: 'auto',
  },
});
