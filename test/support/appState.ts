import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

export async function setAppState(status: AppStateStatus) {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const activeCalls = calls.filter(
    (_, index) => results[index].value.remove.mock.calls.length === 0,
  );
  await act(async () =>
    activeCalls.forEach(([, listener]) => listener(status)),
  );
}
