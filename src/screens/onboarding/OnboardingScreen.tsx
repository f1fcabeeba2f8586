import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import OnboardingCard from '../../components/onboarding/OnboardingCard';
import { ONBOARDING_CARDS } from '../../components/onboarding/onboardingCards';
import Button from '../../components/ui/Button';
import Logo from '../../components/ui/Logo';
import Screen from '../../components/ui/Screen';
import Text from '../../components/ui/Text';
import { radii, SCROLL_EVENT_INTERVAL_MS, spacing } from '../../config/theme';
import { createThemedStyles } from '../../hooks/theme/createThemedStyles';
import { useBackHandler } from '../../hooks/useBackHandler';
import { acceptDisclaimer } from '../../stores/preferencesStore';

export default function OnboardingScreen() {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const pagerRef = useRef<ScrollView>(null);
  const [cardWidth, setCardWidth] = useState(useSafeAreaFrame().width);
  const [cardIndex, setCardIndex] = useState(0);

  useBackHandler(cardIndex > 0, () => showCard(cardIndex - 1));

  function showCard(index: number) {
    pagerRef.current?.scrollTo({
      x: index * cardWidth,
      animated: !isMotionReduced,
    });
  }

  return (
    <Screen background="surface">
      <View style={styles.brand}>
        <Logo size={36} />
        <Text variant="heading">Dawuro</Text>
      </View>
      <ScrollView
        ref={pagerRef}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
        onLayout={event => setCardWidth(event.nativeEvent.layout.width)}
        onScroll={event =>
          setCardIndex(
            Math.round(event.nativeEvent.contentOffset.x / cardWidth),
          )
        }
      >
        {ONBOARDING_CARDS.map((content, index) => (
          <OnboardingCard
            key={content.title}
            content={content}
            width={cardWidth}
            isCurrent={index === cardIndex}
          />
        ))}
      </ScrollView>
      <View style={styles.footer}>
        <View
          accessible
          role="img"
          aria-label={`Card ${cardIndex + 1} of ${ONBOARDING_CARDS.length}`}
          style={styles.dots}
        >
          {ONBOARDING_CARDS.map(({ title }, index) => (
            <View
              key={title}
              style={[styles.dot, index === cardIndex && styles.currentDot]}
            />
          ))}
        </View>
        {cardIndex < ONBOARDING_CARDS.length - 1 ? (
          <Button
            label="Next"
            trailingIcon="arrow-right"
            onPress={() => showCard(cardIndex + 1)}
          />
        ) : (
          <Button label="I understand" onPress={acceptDisclaimer} />
        )}
      </View>
    </Screen>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    brand: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.xl,
      paddingVertical: spacing.md,
    },
    footer: {
      gap: spacing.lg,
      paddingHorizontal: spacing.xl,
      paddingTop: spacing.md,
      paddingBottom: spacing.lg,
    },
    dots: { flexDirection: 'row', gap: 6 },
    dot: {
      width: 8,
      height: 8,
      borderRadius: radii.pill,
      backgroundColor: colors.track,
    },
    currentDot: { width: 28, backgroundColor: colors.inverse },
  }),
);
