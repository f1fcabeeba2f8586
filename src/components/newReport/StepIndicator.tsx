import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import type { DraftStep } from '../../types/draft';
import ProgressBar from '../ui/ProgressBar';
import Text from '../ui/Text';

type Props = { step: DraftStep };

const STEP_LABELS: Record<DraftStep, string> = {
  media: 'Media',
  location: 'Location',
  details: 'Details',
  review: 'Review',
};
const MAX_LABEL_FONT_SCALE = 1.3;

export const DRAFT_STEPS = Object.keys(STEP_LABELS) as DraftStep[];

export default function StepIndicator({ step }: Props) {
  const stepNumber = DRAFT_STEPS.indexOf(step) + 1;

  return (
    <View style={styles.container}>
      <ProgressBar
        progress={stepNumber / DRAFT_STEPS.length}
        segmentCount={DRAFT_STEPS.length}
        label={`Step ${stepNumber} of ${DRAFT_STEPS.length}: ${STEP_LABELS[step]}`}
        style={styles.bar}
      />
      <View aria-hidden style={styles.labels}>
        {DRAFT_STEPS.map(labelledStep => (
          <Text
            key={labelledStep}
            variant="footnoteStrong"
            color={labelledStep === step ? 'text' : 'textMuted'}
            maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
            style={styles.label}
          >
            {STEP_LABELS[labelledStep]}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    gap: 6,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  bar: { height: 4 },
  labels: { flexDirection: 'row', gap: spacing.xs },
  label: { flex: 1 },
});
