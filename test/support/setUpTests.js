import { configure } from '@testing-library/react-native';
import { queryClient } from '../../src/api/queryClient';
import { setDevicePoint } from '../../src/hooks/device/useDevicePoint';
import { resolveConfirmation } from '../../src/stores/dialogStore';
import { clearToasts } from '../../src/stores/toastStore';
import { apiServer } from './apiServer';

configure({ asyncUtilTimeout: 15_000 });
// The default 1 s delay before a retry would outlive the test file.
queryClient.setQueryDefaults([], { retryDelay: 0 });

beforeAll(() => {
  apiServer.listen();
  // Tests run the whole app, whose timers and requests finish outside `act`.
  global.IS_REACT_ACT_ENVIRONMENT = false;
});
beforeEach(() => {
  clearToasts();
  setDevicePoint(undefined);
  resolveConfirmation(false);
});
afterEach(() => {
  queryClient.clear();
  apiServer.resetHandlers();
  jest.useRealTimers();
});
afterAll(() => apiServer.close());
