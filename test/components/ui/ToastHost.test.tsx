import { act, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import ToastHost from '../../../src/components/ui/ToastHost';
import {
  enqueueToast,
  showToast,
  useActiveToastStore,
} from '../../../src/stores/toastStore';

beforeEach(() => {
  jest.useFakeTimers();
  showToast('Saved');
  render(<ToastHost />);
});

it('is announced to screen readers', () => {
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Saved',
  );
});

it('hides after its duration', () => {
  act(() => jest.advanceTimersByTime(3000));

  expect(screen.queryByText('Saved')).toBeNull();
});

it('restarts the timeout for a toast that replaces it', () => {
  act(() => jest.advanceTimersByTime(2000));

  act(() => showToast('Copied'));
  act(() => jest.advanceTimersByTime(2000));

  expect(screen.getByText('Copied')).toBeOnTheScreen();
});

it('shows a queued toast once a background error has had its duration', () => {
  act(() => enqueueToast('Refused', 'error'));
  act(() => enqueueToast('Posted', 'success'));

  act(() => jest.advanceTimersByTime(6000));

  expect(screen.getByText('Posted')).toBeOnTheScreen();
});

it('does not queue a repeat of the active error', () => {
  act(() => enqueueToast('Refused', 'error'));
  act(() => enqueueToast('Refused', 'error'));

  act(() => jest.advanceTimersByTime(6000));

  expect(screen.queryByText('Refused')).toBeNull();
});

it('does not return when the app is mounted again', () => {
  screen.unmount();

  render(<ToastHost />);

  expect(screen.queryByText('Saved')).toBeNull();
});

it('drops its queue when it unmounts', () => {
  act(() => enqueueToast('Refused', 'error'));
  act(() => enqueueToast('Posted', 'success'));

  screen.unmount();

  expect(useActiveToastStore.getState()).toEqual({
    toast: null,
    queuedToasts: [],
  });
});
