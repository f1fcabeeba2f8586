import { StyleSheet } from 'react-native';
import type { ReportDetail } from '../../api/generated';
import { spacing } from '../../config/theme';
import { openReport } from '../../navigation/openReport';
import Button from '../ui/Button';
import Notice from '../ui/Notice';

type Props = { report: ReportDetail };

export default function ModerationBanner({ report }: Props) {
  const original = report.duplicateOf;

  if (report.status === 'hidden') {
    return (
      <Notice
        tone="danger"
        icon="eye-off-outline"
        title="Hidden by moderators"
        message={`Only ${
          report.isAuthor ? 'you' : 'its author'
        } and the moderators can see this report.`}
        style={styles.banner}
      />
    );
  }
  if (report.status === 'duplicate') {
    return (
      <Notice
        icon="content-copy"
        title="Already reported"
        message={
          original
            ? `This is a duplicate of “${original.title}”.`
            : 'The original report is no longer available.'
        }
        style={styles.banner}
      >
        {original && (
          <Button
            label={`Open report ${original.reportNumber}`}
            trailingIcon="arrow-right"
            variant="secondary"
            size="compact"
            onPress={() => openReport(original.id)}
          />
        )}
      </Notice>
    );
  }
  return null;
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.lg, borderRadius: 0 },
});
