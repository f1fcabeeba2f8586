import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { rootNavigation } from '../../src/navigation/rootNavigation';
import { createFakeServices } from '../fakes/services';
import { mockRoute } from '../support/apiServer';
import { buildReportDetail } from '../support/factories';
import { renderApp } from '../support/renderApp';
import { pressButton } from '../support/userActions';

const report = buildReportDetail();

beforeEach(async () => {
  mockRoute(`GET /reports/${report.id}`, report);
  jest
    .mocked(Linking.getInitialURL)
    .mockResolvedValue(`dawuro://reports/${report.id}`);
  await renderApp({
    services: { ...createFakeServices(), deepLinkPrefixes: ['dawuro://'] },
  });
});

it('opens the linked report at a cold start', async () => {
  expect(await screen.findByText(report.title)).toBeOnTheScreen();
});

it('goes back from the linked report to Explore', async () => {
  await screen.findByText(report.title);

  await pressButton('Back');

  expect(await screen.findByLabelText('Explore')).toBeSelected();
});

it('returns to a linked report that is lower in the stack', async () => {
  await act(async () => rootNavigation.navigate('About'));
  const [, handleUrl] = jest.mocked(Linking.addEventListener).mock.lastCall;

  await act(async () => handleUrl({ url: `dawuro://reports/${report.id}` }));

  const routeNames = rootNavigation
    .getRootState()
    .routes.map(({ name }) => name);
  expect(routeNames).toEqual(['Tabs', 'ReportDetail']);
});
