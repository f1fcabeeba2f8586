import { ScrollView, StyleSheet } from 'react-native';
import AlertSettingsSkeleton from '../../components/alerts/AlertSettingsSkeleton';
import ChannelSettings from '../../components/alerts/ChannelSettings';
import EventSettings from '../../components/alerts/EventSettings';
import QueryFallback from '../../components/ui/QueryFallback';
import SavedResultsBanner from '../../components/ui/SavedResultsBanner';
import Screen from '../../components/ui/Screen';
import ScreenHeader from '../../components/ui/ScreenHeader';
import { spacing } from '../../config/theme';
import { useProfile } from '../../hooks/account/useProfile';
import { useAlertPreferences } from '../../hooks/alerts/useAlertPreferences';
import { useServerConfig } from '../../hooks/config/useServerConfig';

export default function AlertSettingsScreen() {
  const user = useProfile();
  const { query: preferencesQuery, preferences } = useAlertPreferences();
  const configQuery = useServerConfig();

  return (
    <Screen>
      <ScreenHeader title="Alert settings" />
      <SavedResultsBanner query={preferencesQuery} />
      <ScrollView contentContainerStyle={styles.content}>
        {user && preferences && configQuery.data ? (
          <>
            <ChannelSettings
              user={user}
              preferences={preferences}
              availability={configQuery.data.alertChannels}
            />
            <EventSettings preferences={preferences} homeArea={user.homeArea} />
          </>
        ) : (
          <QueryFallback
            query={{
              error: preferencesQuery.error ?? configQuery.error,
              refetch() {
                configQuery.refetch();
                return preferencesQuery.refetch();
              },
            }}
            skeleton={<AlertSettingsSkeleton />}
          />
        )}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.xl,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
  },
});
