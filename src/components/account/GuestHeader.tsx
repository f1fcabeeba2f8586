import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { createThemedStyles } from '../../hooks/theme/createThemedStyles';
import { openSignIn } from '../../navigation/signInFlow';
import Button from '../ui/Button';
import Logo from '../ui/Logo';
import Text from '../ui/Text';

export default function GuestHeader() {
  const styles = useStyles();

  return (
    <View style={styles.header}>
      <Logo size={56} />
      <View style={styles.text}>
        <Text role="heading" variant="heading">
          Add your voice
        </Text>
        <Text color="textSecondary">
          Sign in to report a problem, back up your neighbours and hear when
          something changes.
        </Text>
      </View>
      <Button
        label="Sign in or sign up"
        trailingIcon="arrow-right"
        onPress={openSignIn}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    header: {
      gap: spacing.lg,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.xl,
      backgroundColor: colors.primarySoft,
    },
    text: { gap: spacing.xs },
  }),
);
