import { Image, StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../config/theme';
import { useIsShortScreen } from '../../hooks/device/useIsShortScreen';
import { createThemedStyles } from '../../hooks/theme/createThemedStyles';
import OnboardingCaption from './OnboardingCaption';
import type { OnboardingContent } from './onboardingCards';

type Props = Pick<OnboardingContent, 'image' | 'pin' | 'caption'>;

export default function OnboardingIllustration({ image, pin, caption }: Props) {
  const styles = useStyles();
  const isShortScreen = useIsShortScreen();
  // An image's subject is at its bottom, which a short screen's caption would cover.
  const frameStyle = [styles.frame, isShortScreen && styles.frameUnderCaption];

  return (
    <View style={[styles.container, isShortScreen && styles.captionAtTop]}>
      <View style={[frameStyle, styles.backFrame]} />
      <View style={frameStyle}>
        <View style={styles.imageContainer}>
          <Image source={image} aria-hidden style={styles.image} />
          {pin && (
            <Image
              source={pin.source}
              aria-hidden
              style={[styles.pin, { width: pin.width, height: pin.height }]}
            />
          )}
        </View>
      </View>
      <OnboardingCaption {...caption} isCompact={isShortScreen} />
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    container: {
      flexGrow: 1,
      minHeight: 128,
      maxHeight: 360,
      justifyContent: 'flex-end',
      marginVertical: spacing.md,
    },
    captionAtTop: { justifyContent: 'flex-start', marginTop: 0 },
    frame: {
      position: 'absolute',
      top: 0,
      right: spacing.md,
      bottom: 40,
      left: spacing.md,
      justifyContent: 'flex-end',
      overflow: 'hidden',
      borderRadius: radii.card,
    },
    frameUnderCaption: { top: spacing.lg, bottom: 0 },
    backFrame: {
      backgroundColor: colors.warningSoft,
      transform: [{ rotate: '-4deg' }],
    },
    // In a short frame, the sky overflows at the top.
    imageContainer: { width: '100%', height: '100%', minHeight: 160 },
    image: { width: '100%', height: '100%' },
    pin: { position: 'absolute', bottom: '24%', alignSelf: 'center' },
  }),
);
