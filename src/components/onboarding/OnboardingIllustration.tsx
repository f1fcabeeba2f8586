import { Image, StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../config/theme';
import { useIsShortScreen } from '../../hooks/device/useIsShortScreen';
import { createThemedStyles } from '../../hooks/theme/createThemedStyles';
import Card from '../ui/Card';
import IconTile from '../ui/IconTile';
import Text from '../ui/Text';
import type { OnboardingContent } from './onboardingCards';

type Props = Pick<OnboardingContent, 'image' | 'caption'>;

export default function OnboardingIllustration({ image, caption }: Props) {
  const styles = useStyles();
  const isShortScreen = useIsShortScreen();

  return (
    <View style={styles.container}>
      <View style={[styles.frame, styles.backFrame]} />
      <View style={styles.frame}>
        <Image source={image} aria-hidden style={styles.image} />
      </View>
      <Card variant="floating" style={styles.caption}>
        <IconTile icon={caption.icon} tone={caption.tone} shape="circle" />
        <View style={styles.captionText}>
          <Text variant={isShortScreen ? 'label' : 'bodyStrong'}>
            {caption.title}
          </Text>
          {!isShortScreen && (
            <Text variant="caption" color="textMuted">
              {caption.subtitle}
            </Text>
          )}
        </View>
      </Card>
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
    frame: {
      position: 'absolute',
      top: 0,
      right: spacing.md,
      bottom: 40,
      left: spacing.md,
      overflow: 'hidden',
      borderRadius: radii.card,
    },
    backFrame: {
      backgroundColor: colors.warningSoft,
      transform: [{ rotate: '-4deg' }],
    },
    image: { width: '100%', height: '100%' },
    caption: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      marginLeft: '6%',
    },
    captionText: { flex: 1 },
  }),
);
