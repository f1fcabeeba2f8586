import { act, fireEvent, screen } from '@testing-library/react-native';
import { createViewport } from '../../fakes/map';
import { createFakeServices } from '../../fakes/services';
import { FakeWebSocket } from '../../fakes/webSocket';
import { mockRoute } from '../../support/apiServer';
import { buildPage, buildReportSummary } from '../../support/factories';
import { renderApp } from '../../support/renderApp';
import { writeStoredState } from '../../support/storedState';
import { pressElement } from '../../support/userActions';

export const POTHOLE = buildReportSummary({ title: 'Deep pothole' });
export const GUTTER = buildReportSummary({
  title: 'Choked gutter',
  category: 'drainage',
});
export const KUMASI = { lat: 6.6885, lng: -1.6244 };

/** Starts the app with `state` stored as Explore's controls. */
export function renderExplore(state = {}, services = createFakeServices()) {
  writeStoredState(services.storage, 'dawuro.explore', state);
  return renderApp({ services });
}

export async function renderList(services = createFakeServices()) {
  await renderExplore({ view: 'list' }, services);
  return screen.findByText(POTHOLE.title);
}

export async function renderEmptyMap(initialFix, permission = 'granted') {
  const services = createFakeServices();
  services.location.initialFix = initialFix;
  services.permissions.statuses.location = permission;
  const requests = mockMarkers();
  await renderExplore({}, services);
  await screen.findByText('No reports here yet');
  return { ...services, requests };
}

export function mockReports(...reports) {
  return mockRoute('GET /reports', buildPage(reports));
}

export function mockMarkers(markers = {}) {
  return mockRoute('GET /reports/map', { pins: [], clusters: [], ...markers });
}

export async function selectOption(label: string) {
  await pressElement(await screen.findByLabelText(label));
}

export function panMap(center, zoom = 13) {
  fireEvent(
    screen.getByTestId('map'),
    'viewportChange',
    createViewport({ center, zoom }),
  );
}

export function announceNewReports() {
  act(() => FakeWebSocket.latest.emitEvent({ type: 'reports_created' }));
}

export function getLastQuery(requests) {
  return Object.fromEntries(requests.at(-1).query);
}
