import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import type {
  AlertPreferencesResponse,
  ChannelAvailability,
  UserResponse,
} from '../../api/generated';
import {
  CONTACT_CHANNEL_VALUES,
  type ContactChannel,
} from '../../config/alertChannels';
import { spacing } from '../../config/theme';
import { useUpdateAlertPreferences } from '../../hooks/alerts/useUpdateAlertPreferences';
import { listActiveChannels } from '../../utils/alertChannels';
import { formatPhone } from '../../utils/phoneNumber';
import Card from '../ui/Card';
import Divider from '../ui/Divider';
import Notice from '../ui/Notice';
import SectionLabel from '../ui/SectionLabel';
import SwitchRow from '../ui/SwitchRow';
import Text from '../ui/Text';
import ContactChannelRow from './ContactChannelRow';

type Props = {
  user: UserResponse;
  preferences: AlertPreferencesResponse;
  availability: ChannelAvailability;
};

/** The address that `channel` sends to, as the user writes it. */
function getVerifiedContact(
  user: UserResponse,
  channel: ContactChannel,
): string | null {
  if (channel === 'email') {
    return user.emailVerified ? user.email : null;
  }
  return user.phoneE164 && formatPhone(user.phoneE164);
}

export default function ChannelSettings({
  user,
  preferences,
  availability,
}: Props) {
  const { mutate: updatePreferences } = useUpdateAlertPreferences();

  return (
    <View style={styles.section}>
      <SectionLabel>How to reach me</SectionLabel>
      <Card style={styles.card}>
        <SwitchRow
          icon="bell-outline"
          title="Push"
          subtitle="While Dawuro is open"
          value={preferences.push}
          onChange={push => updatePreferences({ push })}
        />
        {CONTACT_CHANNEL_VALUES.map(channel => (
          <Fragment key={channel}>
            <Divider />
            <ContactChannelRow
              channel={channel}
              verifiedContact={getVerifiedContact(user, channel)}
              isOn={preferences[channel]}
              isAvailable={availability[channel]}
            />
          </Fragment>
        ))}
      </Card>
      {listActiveChannels(preferences, availability).length === 0 && (
        <Notice
          tone="warning"
          message="Turn on a way to reach you. Until then, alerts only appear under the bell."
        />
      )}
      {(availability.sms || availability.whatsapp) && (
        <Text variant="caption" color="textMuted">
          You get at most 3 SMS and WhatsApp messages a day. Anything more comes
          in one daily summary.
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
  card: { paddingVertical: 2 },
});
