import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';
import { usePendingItemCount } from '../hooks/moderation/usePendingItemCount';
import { useUnsentItems } from '../hooks/outbox/useUnsentItems';
import { createThemedStyles } from '../hooks/theme/createThemedStyles';
import { useIsCovered } from '../hooks/useOverlayStack';
import { openNewReport } from './signInFlow';
import TabButton from './TabButton';
import type { TabParamList } from './types';

/** New Report is a tab without a route: it opens a full-screen flow. */
export default function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps) {
  const styles = useStyles();
  const isCovered = useIsCovered();
  const unsentCount = useUnsentItems().length;
  const pendingItemCount = usePendingItemCount();

  function getRouteProps(routeName: keyof TabParamList) {
    return {
      isSelected: state.routeNames[state.index] === routeName,
      onPress: () => navigation.navigate(routeName),
    };
  }

  return (
    <View
      role="tablist"
      aria-hidden={isCovered}
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      <TabButton
        label="Explore"
        icon="compass-outline"
        selectedIcon="compass"
        {...getRouteProps('Explore')}
      />
      <TabButton
        label="New Report"
        icon="plus"
        isPrimary
        onPress={openNewReport}
      />
      <TabButton
        label="My Reports"
        icon="clipboard-text-outline"
        selectedIcon="clipboard-text"
        badge={{ count: unsentCount, description: 'not sent' }}
        {...getRouteProps('MyReports')}
      />
      <TabButton
        label="Account"
        icon="account-circle-outline"
        selectedIcon="account-circle"
        badge={{ count: pendingItemCount, description: 'to moderate' }}
        {...getRouteProps('Account')}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      borderTopWidth: 1,
      borderTopColor: colors.border,
      backgroundColor: colors.surface,
    },
  }),
);
