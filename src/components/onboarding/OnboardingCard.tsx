import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { useIsShortScreen } from '../../hooks/device/useIsShortScreen';
import Icon from '../ui/Icon';
import Text from '../ui/Text';
import type { OnboardingContent } from './onboardingCards';
import OnboardingIllustration from './OnboardingIllustration';

type Props = { content: OnboardingContent; width: number; isCurrent: boolean };

export default function OnboardingCard({ content, width, isCurrent }: Props) {
  const isShortScreen = useIsShortScreen();
  const bodyVariant = isShortScreen ? 'body' : 'bodyLarge';

  // ScrollView ignores `aria-hidden`, and a collapsable View would be recreated mid-swipe.
  return (
    <View
      aria-hidden={!isCurrent}
      collapsable={false}
      style={[styles.card, { width }]}
    >
      <ScrollView contentContainerStyle={styles.content}>
        <OnboardingIllustration
          image={content.image}
          pin={content.pin}
          caption={content.caption}
        />
        <Text role="heading" variant={isShortScreen ? 'title' : 'display'}>
          {content.title}
        </Text>
        {content.body ? (
          <Text variant={bodyVariant} color="textSecondary">
            {content.body}
          </Text>
        ) : null}
        {content.rules?.map(rule => (
          <View key={rule} style={styles.rule}>
            <Icon name="check-circle" size={24} color="success" />
            <Text
              variant={bodyVariant}
              color="textSecondary"
              style={styles.ruleText}
            >
              {rule}
            </Text>
          </View>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexShrink: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xs,
  },
  rule: { flexDirection: 'row', gap: spacing.sm },
  ruleText: { flex: 1 },
});
