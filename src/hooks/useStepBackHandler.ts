import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useBackHandler } from './useBackHandler';

/**
 * While `hasPreviousStep`, Android's back shows that step, and iOS's swipe,
 * which would close the whole screen, is disabled.
 */
export function useStepBackHandler(
  hasPreviousStep: boolean,
  showPreviousStep: () => void,
): void {
  const navigation = useNavigation();
  useBackHandler(useIsFocused() && hasPreviousStep, showPreviousStep);

  useEffect(() => {
    navigation.setOptions({ gestureEnabled: !hasPreviousStep });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [navigation, hasPreviousStep]);
}
