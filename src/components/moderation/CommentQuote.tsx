import { StyleSheet, View } from 'react-native';
import type { QueueItem } from '../../api/generated';
import { resolveApiUrl } from '../../api/urls';
import { radii, spacing } from '../../config/theme';
import { createThemedStyles } from '../../hooks/theme/createThemedStyles';
import Thumbnail from '../reports/Thumbnail';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';

type Props = { item: QueueItem; onPress(reportId: string): void };

export default function CommentQuote({ item, onPress }: Props) {
  const styles = useStyles();
  const { preview, report } = item;
  const thumbUrl = preview.media[0]?.thumbUrl;

  return (
    <Touchable onPress={() => onPress(report.id)} style={styles.quote}>
      <View style={styles.text}>
        {preview.text ? (
          <Text color="textSecondary">{preview.text}</Text>
        ) : null}
        <Text variant="caption" color="textMuted">
          {`On “${report.title}”`}
        </Text>
      </View>
      {thumbUrl ? (
        <Thumbnail
          kind="photo"
          uri={resolveApiUrl(thumbUrl)}
          style={styles.thumbnail}
        />
      ) : null}
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    quote: {
      flexDirection: 'row',
      gap: spacing.md,
      padding: spacing.md,
      borderRadius: radii.media,
      backgroundColor: colors.background,
    },
    text: { flex: 1, gap: spacing.xs },
    thumbnail: { width: 56, height: 56 },
  }),
);
