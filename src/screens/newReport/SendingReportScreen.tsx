import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import UploadProgress from '../../components/outbox/UploadProgress';
import BottomActionBar from '../../components/ui/BottomActionBar';
import Button from '../../components/ui/Button';
import EmptyState from '../../components/ui/EmptyState';
import FullHeightScrollView from '../../components/ui/FullHeightScrollView';
import Screen from '../../components/ui/Screen';
import { spacing } from '../../config/theme';
import { useIsOffline } from '../../hooks/device/useIsOffline';
import { useOutboxItems } from '../../hooks/outbox/useOutboxItems';
import type { ScreenProps } from '../../navigation/types';
import { offerAlertChannels } from '../../services/alertOffer';
import { useCurrentUser } from '../../stores/sessionStore';

/** Follows a report's first attempt: to its detail, or else to My Reports. */
export default function SendingReportScreen({
  navigation,
  route,
}: ScreenProps<'SendingReport'>) {
  const { reportId } = route.params;
  const item = useOutboxItems(reportId).find(
    ({ action }) => action.kind === 'report',
  );
  const user = useCurrentUser();
  const isFocused = useIsFocused();
  const isOffline = useIsOffline();
  const isPosted = user !== undefined && !item;
  // An expired upload is sent again at once.
  const isResending =
    item?.lastError === 'media_not_found' && item.state !== 'failed';
  const isDelayed =
    !user || isOffline || (Boolean(item?.lastError) && !isResending);

  const showMyReports = useCallback(
    () =>
      navigation.popTo('Tabs', {
        screen: 'MyReports',
        params: { segment: 'mine' },
      }),
    [navigation],
  );

  useEffect(() => {
    if (isFocused && isPosted) {
      navigation.replace('ReportDetail', { reportId });
      offerAlertChannels();
    } else if (isFocused && isDelayed) {
      showMyReports();
    }
  }, [isFocused, isPosted, isDelayed, navigation, reportId, showMyReports]);

  return (
    <Screen background="surface" hasBottomBar>
      <FullHeightScrollView>
        <EmptyState
          icon="cloud-upload-outline"
          title="Sending your report"
          message="It is saved on this phone. Keep Dawuro open until it has gone."
        >
          {item && (
            <View style={styles.progress}>
              <UploadProgress item={item} />
            </View>
          )}
        </EmptyState>
      </FullHeightScrollView>
      <BottomActionBar>
        <Button
          label="Go to My Reports"
          variant="secondary"
          onPress={showMyReports}
        />
      </BottomActionBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { width: '75%', marginTop: spacing.md },
});
