import { StyleSheet, View } from 'react-native';
import { resolveApiUrl } from '../../api/urls';
import { spacing } from '../../config/theme';
import { openUrl } from '../../utils/openUrl';
import Text from '../ui/Text';
import TextLink from '../ui/TextLink';

export default function LegalLinks() {
  return (
    <View>
      <Text variant="caption" color="textMuted" align="center">
        By continuing, you accept our
      </Text>
      <View style={styles.links}>
        <TextLink
          role="link"
          size="compact"
          label="Terms of use"
          onPress={() => openUrl(resolveApiUrl('/terms'))}
        />
        <Text variant="caption" color="textMuted">
          and
        </Text>
        <TextLink
          role="link"
          size="compact"
          label="Privacy policy"
          onPress={() => openUrl(resolveApiUrl('/privacy'))}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The touch targets overlap the line above, so both lines read as a sentence.
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.xs,
    marginTop: -spacing.md,
  },
});
