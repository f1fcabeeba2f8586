import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet, View } from 'react-native';
import AlertSettingsRow from '../../components/account/AlertSettingsRow';
import DataExportRow from '../../components/account/DataExportRow';
import GuestHeader from '../../components/account/GuestHeader';
import ModerationRow from '../../components/account/ModerationRow';
import ResidentHeader from '../../components/account/ResidentHeader';
import RowSection from '../../components/account/RowSection';
import SuspensionNotice from '../../components/account/SuspensionNotice';
import Button from '../../components/ui/Button';
import ListRow from '../../components/ui/ListRow';
import Screen from '../../components/ui/Screen';
import TabHeader from '../../components/ui/TabHeader';
import { spacing } from '../../config/theme';
import { useProfile } from '../../hooks/account/useProfile';
import { useSignOut } from '../../hooks/account/useSignOut';

export default function AccountScreen() {
  const navigation = useNavigation();
  const user = useProfile();
  const confirmSignOut = useSignOut();

  return (
    <Screen background="surface" isTab>
      <TabHeader title="Account" />
      {/* The key scrolls back to the top on sign-in and sign-out. */}
      <ScrollView key={user?.id}>
        {user ? <ResidentHeader user={user} /> : <GuestHeader />}
        <View style={styles.sections}>
          {user?.isSuspended && <SuspensionNotice />}
          <RowSection label="Community">
            {user && <AlertSettingsRow />}
            <ListRow
              icon="chart-box-outline"
              title="My area"
              subtitle="What is reported and what gets fixed"
              onPress={() => navigation.navigate('MyArea')}
            />
            {user?.isModerator && <ModerationRow />}
          </RowSection>
          <RowSection label="Privacy">
            <ListRow
              icon="information-outline"
              title="About & disclaimer"
              onPress={() => navigation.navigate('About')}
            />
            {user && (
              <ListRow
                icon="account-cancel-outline"
                title="Blocked people"
                onPress={() => navigation.navigate('BlockedPeople')}
              />
            )}
            {user && <DataExportRow />}
            {user && (
              <ListRow
                icon="trash-can-outline"
                title="Delete my data"
                isDestructive
                onPress={() => navigation.navigate('DeleteData')}
              />
            )}
          </RowSection>
          {user && (
            <Button
              label="Sign out"
              icon="logout"
              variant="secondary"
              onPress={() => confirmSignOut(user.id)}
            />
          )}
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: { gap: spacing.lg, padding: spacing.lg },
});
