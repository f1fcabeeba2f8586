import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { rootNavigation } from '../../src/navigation/rootNavigation';
import { acceptDisclaimer } from '../../src/stores/preferencesStore';
import { createFakeServices } from '../fakes/services';
import { mockRoute } from '../support/apiServer';
import { buildReportDetail } from '../support/factories';
import { launchApp, renderApp } from '../support/renderApp';
import { pressButton } from '../support/userActions';

const report = buildReportDetail();
const url = `dawuro://reports/${report.id}`;

function createLinkedServices() {
  return { ...createFakeServices(), deepLinkPrefixes: ['dawuro://'] };
}

async function emitUrlEvent() {
  const [, handleUrl] = jest.mocked(Linking.addEventListener).mock.lastCall;
  await act(async () => handleUrl({ url }));
}

beforeEach(() => {
  mockRoute(`GET /reports/${report.id}`, report);
});

describe('a launch from a link', () => {
  beforeEach(async () => {
    jest.mocked(Linking.getInitialURL).mockResolvedValue(url);
    await renderApp({ services: createLinkedServices() });
  });

  it('opens the linked report', async () => {
    expect(await screen.findByText(report.title)).toBeOnTheScreen();
  });

  it('goes back from the linked report to Explore', async () => {
    await screen.findByText(report.title);

    await pressButton('Back');

    expect(await screen.findByLabelText('Explore')).toBeSelected();
  });

  it('returns to a linked report that is lower in the stack', async () => {
    await act(async () => rootNavigation.navigate('About'));

    await emitUrlEvent();

    const routeNames = rootNavigation
      .getRootState()
      .routes.map(({ name }) => name);
    expect(routeNames).toEqual(['Tabs', 'ReportDetail']);
  });
});

it('opens a link that arrived during onboarding', async () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(null);
  await launchApp(createLinkedServices());
  await emitUrlEvent();

  await act(async () => acceptDisclaimer());

  expect(await screen.findByText(report.title)).toBeOnTheScreen();
});
