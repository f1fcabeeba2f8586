import { ScrollView, StyleSheet, View } from 'react-native';
import DataExportRow from '../../components/account/DataExportRow';
import RowSection from '../../components/account/RowSection';
import Statement from '../../components/account/Statement';
import SubmitButton from '../../components/auth/SubmitButton';
import BottomActionBar from '../../components/ui/BottomActionBar';
import Screen from '../../components/ui/Screen';
import ScreenHeader from '../../components/ui/ScreenHeader';
import Text from '../../components/ui/Text';
import { spacing } from '../../config/theme';
import { useAccountDeletion } from '../../hooks/account/usePersonalData';
import { requestConfirmation } from '../../stores/dialogStore';

export default function DeleteDataScreen() {
  const deletion = useAccountDeletion();

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: 'Delete everything?',
      message:
        'You will lose your account, reports and comments. This cannot be undone.',
      confirmLabel: 'Delete everything',
      cancelLabel: 'Keep my account',
      isDestructive: true,
    });
    if (isConfirmed) {
      deletion.mutate();
    }
  }

  return (
    <Screen background="surface" hasBottomBar>
      <ScreenHeader title="Delete my data" />
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.heading}>
          <Text role="heading" variant="heading">
            This cannot be undone
          </Text>
          <Text color="textSecondary">
            It deletes your account and everything you have posted. We will send
            a confirmation to your number or email.
          </Text>
        </View>
        <RowSection label="What goes, and when">
          <Statement
            icon="eye-off-outline"
            tone="warning"
            title="Hidden at once"
            message="Your reports, comments, photos, videos and voice notes disappear for everyone."
          />
          <Statement
            icon="cellphone-remove"
            tone="warning"
            title="Signed out at once"
            message="You are signed out on every phone. Drafts and unsent items are deleted from this one."
          />
          <Statement
            icon="delete-clock-outline"
            tone="danger"
            title="Erased after 7 days"
            message="Everything about you is erased from our server. Your number and email can then be used again."
          />
        </RowSection>
        <RowSection label="Before you go">
          <DataExportRow subtitle="Keep a copy of what we hold" />
        </RowSection>
      </ScrollView>
      <BottomActionBar>
        <SubmitButton
          label="Delete my account and data"
          variant="danger"
          onPress={confirmDeletion}
          error={deletion.error}
          isBusy={deletion.isPending}
        />
      </BottomActionBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, padding: spacing.lg },
  heading: { gap: spacing.xs, marginBottom: spacing.sm },
});
