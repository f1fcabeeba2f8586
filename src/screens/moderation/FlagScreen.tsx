import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { FlagReason } from '../../api/generated';
import SuspendedScreen from '../../components/account/SuspendedScreen';
import FormActionBar from '../../components/form/FormActionBar';
import FlagReasonPicker from '../../components/moderation/FlagReasonPicker';
import Screen from '../../components/ui/Screen';
import ScreenHeader from '../../components/ui/ScreenHeader';
import Text from '../../components/ui/Text';
import { spacing } from '../../config/theme';
import { useProfile } from '../../hooks/account/useProfile';
import { useSendFlag } from '../../hooks/moderation/useSendFlag';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import type { ScreenProps } from '../../navigation/types';

export default function FlagScreen({ route }: ScreenProps<'Flag'>) {
  const closeScreen = useCloseScreen();
  const { reportId, updateId = null } = route.params;
  const [reason, setReason] = useState<FlagReason>();
  const sendFlag = useSendFlag(reportId, updateId);
  const user = useProfile();
  const title = updateId ? 'Flag comment' : 'Flag report';

  function submitFlag() {
    if (reason) {
      sendFlag.mutate(reason, { onSuccess: closeScreen });
    }
  }

  if (user?.isSuspended) {
    return <SuspendedScreen title={title} />;
  }
  return (
    <Screen background="surface" hasBottomBar>
      <ScreenHeader title={title} leading="close" />
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.introduction}>
          <Text role="heading" variant="heading">
            What is wrong with it?
          </Text>
          <Text color="textSecondary">
            Moderators will look at it, and nobody is told who flagged it. Only
            your first flag on it counts.
          </Text>
        </View>
        <FlagReasonPicker value={reason} onChange={setReason} />
      </ScrollView>
      <FormActionBar
        label="Send flag"
        icon="flag"
        isDisabled={!reason}
        isBusy={sendFlag.isPending}
        onPress={submitFlag}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg },
  introduction: { gap: spacing.xs },
});
