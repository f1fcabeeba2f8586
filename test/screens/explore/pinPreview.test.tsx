import { act, screen } from '@testing-library/react-native';
import { createFakeServices } from '../../fakes/services';
import { FakeWebSocket } from '../../fakes/webSocket';
import { buildErrorResponse, mockRoute } from '../../support/apiServer';
import { buildReportDetail, buildUser } from '../../support/factories';
import { renderApp } from '../../support/renderApp';
import { pressButton, pressDialogButton } from '../../support/userActions';
import {
  mockMarkers,
  mockReports,
  POTHOLE,
  renderExplore,
} from './renderExplore';

it('previews the report of a pressed pin', async () => {
  mockMarkers({ pins: [POTHOLE] });
  mockRoute(`GET /reports/${POTHOLE.id}`, buildReportDetail(POTHOLE));
  await renderExplore();

  await pressButton('Road, Open');

  expect(await screen.findByText(POTHOLE.title)).toBeOnTheScreen();
});

it.each([
  [
    'moves the map if the preview would cover the pin',
    { lat: 5.53, lng: -0.21 },
    1,
  ],
  [
    'leaves the map if the pin is above the preview',
    { lat: 5.59, lng: -0.21 },
    0,
  ],
])('%s', async (_case, point, expectedMoveCount) => {
  const services = createFakeServices();
  services.location.initialFix = null;
  mockMarkers({ pins: [{ ...POTHOLE, ...point }] });
  await renderExplore({}, services);

  await pressButton('Road, Open');

  expect(services.mapHandle.moveCamera).toHaveBeenCalledTimes(
    expectedMoveCount,
  );
});

it('says so when the report of a pin has been deleted', async () => {
  mockMarkers({ pins: [POTHOLE] });
  mockReports(POTHOLE);
  await renderExplore();

  await pressButton('Road, Open');

  expect(
    await screen.findByText('This report is no longer available'),
  ).toBeOnTheScreen();
});

it('updates a preview when its report is deleted', async () => {
  mockMarkers({ pins: [POTHOLE] });
  mockRoute(`GET /reports/${POTHOLE.id}`, buildReportDetail(POTHOLE));
  await renderExplore();
  await pressButton('Road, Open');
  await screen.findByText(POTHOLE.title);
  mockRoute(`GET /reports/${POTHOLE.id}`, buildErrorResponse(404, 'not_found'));

  act(() =>
    FakeWebSocket.latest.emitEvent({
      type: 'report_changed',
      reportId: POTHOLE.id,
    }),
  );

  expect(
    await screen.findByText('This report is no longer available'),
  ).toBeOnTheScreen();
});

describe('a preview, on the return from its report', () => {
  beforeEach(async () => {
    mockMarkers({ pins: [POTHOLE] });
    mockRoute(
      `GET /reports/${POTHOLE.id}`,
      buildReportDetail({ ...POTHOLE, isAuthor: true }),
    );
    await renderApp({ user: buildUser() });
    await pressButton('Road, Open');
    await pressButton(/Deep pothole/);
  });

  it('is still open', async () => {
    await pressButton('Back');

    expect(
      await screen.findByRole('button', { name: /Deep pothole/ }),
    ).toBeOnTheScreen();
  });

  it('is closed if the user has deleted the report', async () => {
    mockRoute('DELETE /reports/:id');
    mockRoute(
      `GET /reports/${POTHOLE.id}`,
      buildErrorResponse(404, 'not_found'),
    );
    mockMarkers();

    await pressButton('More options');
    await pressButton('Delete');
    await pressDialogButton('Delete this report?', 'Delete');

    expect(await screen.findByText('No reports here yet')).toBeOnTheScreen();
  });
});
