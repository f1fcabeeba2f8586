import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import Icon from '../ui/Icon';
import Text from '../ui/Text';
import type { OnboardingContent } from './onboardingCards';
import OnboardingIllustration from './OnboardingIllustration';

type Props = { content: OnboardingContent; width: number; isCurrent: boolean };

const MIN_DISPLAY_TITLE_WIDTH = 360;

export default function OnboardingCard({ content, width, isCurrent }: Props) {
  return (
    <ScrollView
      aria-hidden={!isCurrent}
      style={{ width }}
      contentContainerStyle={styles.content}
    >
      <OnboardingIllustration image={content.image} caption={content.caption} />
      <Text
        role="heading"
        variant={width < MIN_DISPLAY_TITLE_WIDTH ? 'title' : 'display'}
      >
        {content.title}
      </Text>
      {content.body ? (
        <Text variant="bodyLarge" color="textSecondary">
          {content.body}
        </Text>
      ) : null}
      {content.rules?.map(rule => (
        <View key={rule} style={styles.rule}>
          <Icon name="check-circle" size={24} color="success" />
          <Text
            variant="bodyLarge"
            color="textSecondary"
            style={styles.ruleText}
          >
            {rule}
          </Text>
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.xs,
  },
  rule: { flexDirection: 'row', gap: spacing.sm },
  ruleText: { flex: 1 },
});
