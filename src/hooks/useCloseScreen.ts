import { StackActions, useNavigation } from '@react-navigation/native';

/** For use after a request: `goBack` would close a screen that was opened meanwhile. */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();

  return function closeScreen() {
    // With a target, the stack pops the route that dispatched the action.
    navigation.dispatch({
      ...StackActions.pop(),
      target: navigation.getState()?.key,
    });
  };
}
