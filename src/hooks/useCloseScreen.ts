import {
  StackActions,
  useNavigation,
  useRoute,
} from '@react-navigation/native';

/** For use after a request: `goBack` would close a screen that was opened meanwhile. */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();
  const { key } = useRoute();

  return function closeScreen() {
    const stack = navigation.getState();
    if (stack?.routes.some(route => route.key === key)) {
      navigation.dispatch({
        ...StackActions.pop(),
        source: key,
        target: stack.key,
      });
    }
  };
}
