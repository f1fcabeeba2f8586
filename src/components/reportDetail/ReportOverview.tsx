import { StyleSheet, View } from 'react-native';
import type { ReportDetail } from '../../api/generated';
import { spacing } from '../../config/theme';
import { formatTimestamp } from '../../utils/ghanaTime';
import MediaCarousel from '../media/MediaCarousel';
import CategoryLabel from '../reports/CategoryLabel';
import ReportStatusBadge from '../reports/ReportStatusBadge';
import Avatar from '../ui/Avatar';
import SectionLabel from '../ui/SectionLabel';
import Text from '../ui/Text';
import BeforeAndAfter from './BeforeAndAfter';
import ConfirmationCard from './ConfirmationCard';
import ModerationBanner from './ModerationBanner';
import ReportLocationCard from './ReportLocationCard';

type Props = { report: ReportDetail };

/** Everything above the timeline's rows. */
export default function ReportOverview({ report }: Props) {
  return (
    <View>
      <ModerationBanner report={report} />
      <MediaCarousel media={report.media} />
      <View style={styles.body}>
        <View style={styles.tags}>
          <ReportStatusBadge status={report.status} />
          <CategoryLabel category={report.category} />
        </View>
        <Text role="heading" variant="heading">
          {report.title}
        </Text>
        <View style={styles.author}>
          <Avatar name={report.anonymous ? null : report.authorName} />
          <View style={styles.authorText}>
            <Text variant="label">{report.authorName}</Text>
            <Text variant="caption" color="textMuted">
              {formatTimestamp(report.createdAt)}
            </Text>
          </View>
        </View>
        {report.description ? (
          <Text color="textSecondary" selectable>
            {report.description}
          </Text>
        ) : null}
        <ConfirmationCard report={report} />

        <SectionLabel style={styles.sectionLabel}>Location</SectionLabel>
        <ReportLocationCard report={report} />

        {report.resolutionPhoto && (
          <>
            <SectionLabel style={styles.sectionLabel}>
              Before and after
            </SectionLabel>
            <BeforeAndAfter
              before={report.media[0]}
              after={report.resolutionPhoto}
            />
          </>
        )}

        <SectionLabel style={styles.sectionLabel}>Activity</SectionLabel>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing.md, padding: spacing.lg, paddingBottom: spacing.md },
  tags: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  author: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  authorText: { flex: 1 },
  sectionLabel: { marginTop: spacing.sm },
});
