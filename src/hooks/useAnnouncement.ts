import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Has a screen reader speak `message` when it appears, unless its screen is
 * covered by another. iOS has no live regions.
 */
export function useAnnouncement(message: string | undefined): void {
  // Undefined in an overlay, which belongs to no screen.
  const navigation = useContext(NavigationContext);

  useEffect(() => {
    if (message && (!navigation || navigation.isFocused())) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message, navigation]);
}
