import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { sizes, spacing } from '../../config/theme';
import type { ReportMenuAction } from '../../hooks/activity/useOwnerActions';
import BottomActionBar from '../ui/BottomActionBar';
import Button from '../ui/Button';
import IconButton from '../ui/IconButton';
import Text from '../ui/Text';

/** The first action is the primary one. */
type Props = { actions: ReportMenuAction[] };

/** The window widths, at the default text size, from which two labels fit. */
const MIN_WIDTH_FOR_TWO_LABELS = 350;
const MIN_WIDTH_FOR_TWO_LABELS_AND_ICON = 380;
/** Keeps the disclaimer, which never scrolls away, from covering the report. */
const DISCLAIMER_MAX_FONT_SCALE = 1.3;

export default function ReportActionBar({ actions }: Props) {
  const { width, fontScale } = useWindowDimensions();
  const minWidth =
    actions.length > 2
      ? MIN_WIDTH_FOR_TWO_LABELS_AND_ICON
      : MIN_WIDTH_FOR_TWO_LABELS;
  const labelCount = width / fontScale >= minWidth ? 2 : 1;

  return (
    <BottomActionBar>
      {actions.length > 0 && (
        <View style={styles.row}>
          {actions.map(({ isDestructive, ...action }, index) =>
            index < labelCount ? (
              <Button
                key={index}
                {...action}
                variant={
                  index === 0 && !isDestructive ? 'primary' : 'secondary'
                }
                style={[styles.button, index === 0 && styles.primaryButton]}
              />
            ) : (
              <IconButton
                key={index}
                {...action}
                variant="outlined"
                style={labelCount === 1 && styles.narrowIconButton}
              />
            ),
          )}
        </View>
      )}
      <Text
        variant="footnote"
        color="textMuted"
        align="center"
        maxFontSizeMultiplier={DISCLAIMER_MAX_FONT_SCALE}
      >
        Dawuro is independent, not a government service.{'\n'}It cannot promise
        that any authority will act.
      </Text>
    </BottomActionBar>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  button: { flexGrow: 1, paddingHorizontal: spacing.sm },
  primaryButton: { flexGrow: 2, flexShrink: 1, paddingHorizontal: spacing.xs },
  narrowIconButton: { width: sizes.touchTarget },
});
