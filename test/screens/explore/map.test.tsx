import { act, screen, waitFor } from '@testing-library/react-native';
import { selectPlace } from '../../../src/stores/exploreStore';
import { formatBbox } from '../../../src/utils/bbox';
import { ACCRA } from '../../../src/utils/geo';
import { createViewport } from '../../fakes/map';
import { pressButton } from '../../support/userActions';
import {
  announceNewReports,
  getLastQuery,
  KUMASI,
  mockMarkers,
  panMap,
  POTHOLE,
  renderEmptyMap,
} from './renderExplore';

const LONDON_FIX = { lat: 51.5, lng: 0, accuracyM: 10 };

it('centres on the device', async () => {
  const { mapHandle } = await renderEmptyMap({ ...KUMASI, accuracyM: 10 });

  expect(mapHandle.moveCamera).toHaveBeenCalledWith({
    center: KUMASI,
    zoom: 13,
  });
});

it.each([
  ['the permission is denied', null, 'denied'],
  ['the device is outside Ghana', LONDON_FIX, 'granted'],
])('stays on Accra when %s', async (_case, fix, permission) => {
  const { mapHandle, requests } = await renderEmptyMap(fix, permission);

  const { bounds } = createViewport({ center: ACCRA, zoom: 12 });
  expect(getLastQuery(requests).bbox).toBe(formatBbox(bounds));
  expect(mapHandle.moveCamera).not.toHaveBeenCalled();
});

it('ignores a fix that arrives after the user has panned', async () => {
  const { mapHandle, location } = await renderEmptyMap(null);

  panMap(KUMASI);
  act(() => location.emitFix({ lat: 5.5, lng: -0.3, accuracyM: 10 }));

  expect(mapHandle.moveCamera).not.toHaveBeenCalled();
});

it('returns to the device when the locate button is pressed', async () => {
  const { mapHandle, location } = await renderEmptyMap(LONDON_FIX);
  panMap({ lat: 9.4, lng: -0.85 });
  location.initialFix = { ...KUMASI, accuracyM: 10 };

  await pressButton('Show my location');

  await waitFor(() =>
    expect(mapHandle.moveCamera).toHaveBeenCalledWith({
      center: KUMASI,
      zoom: 13,
    }),
  );
});

it('clears a searched place when the locate button is pressed', async () => {
  await renderEmptyMap({ ...KUMASI, accuracyM: 10 });
  selectPlace({ areaName: 'Tumu', region: 'Upper West', lat: 10.9, lng: -2 });
  await screen.findByText('Tumu');

  await pressButton('Show my location');

  await waitFor(() => expect(screen.queryByText('Tumu')).not.toBeOnTheScreen());
});

it('offers Settings when the location permission is blocked', async () => {
  const { permissions } = await renderEmptyMap(null, 'blocked');

  await pressButton('Show my location');
  await pressButton('Open Settings');

  await waitFor(() => expect(permissions.openSettings).toHaveBeenCalled());
});

it('adds the pin of an announced report', async () => {
  await renderEmptyMap(null);
  mockMarkers({ pins: [POTHOLE] });

  announceNewReports();

  expect(await screen.findByLabelText('Road, Open')).toBeOnTheScreen();
});
