import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { UserResponse } from '../../api/generated';
import { spacing } from '../../config/theme';
import { createThemedStyles } from '../../hooks/theme/createThemedStyles';
import { useTextColumnStyle } from '../../hooks/theme/useTextColumnStyle';
import Avatar from '../ui/Avatar';
import Button from '../ui/Button';
import Icon from '../ui/Icon';
import Text from '../ui/Text';

type Props = { user: UserResponse };

const MAX_HEADING_NAME_LENGTH = 16;

export default function ResidentHeader({ user }: Props) {
  const textColumnStyle = useTextColumnStyle();
  const styles = useStyles();
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();
  const isNameLong =
    user.displayName.length * fontScale > MAX_HEADING_NAME_LENGTH;

  return (
    <View style={styles.header}>
      <Avatar name={user.displayName} size="large" />
      <View style={textColumnStyle}>
        <Text variant={isNameLong ? 'cardTitle' : 'heading'}>
          {user.displayName}
        </Text>
        <View style={styles.area}>
          <Icon name="map-marker" size={16} color="textSecondary" />
          <Text variant="caption" color="textSecondary" style={styles.text}>
            {user.homeArea ?? 'No area yet'}
          </Text>
        </View>
      </View>
      <Button
        label="Edit"
        aria-label="Edit profile"
        variant="secondary"
        size="compact"
        onPress={() => navigation.navigate('EditProfile')}
        style={styles.edit}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    header: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'flex-end',
      alignItems: 'center',
      gap: spacing.md,
      paddingHorizontal: spacing.lg,
      paddingVertical: 20,
      backgroundColor: colors.primarySoft,
    },
    text: { flex: 1 },
    area: { flexDirection: 'row', gap: 2, marginTop: 2 },
    edit: { paddingHorizontal: spacing.lg },
  }),
);
