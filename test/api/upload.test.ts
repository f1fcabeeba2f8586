// eslint-disable-next-line @react-native/no-deep-imports -- it has no public export
import NativeFormData from 'react-native/Libraries/Network/FormData';
import { createFakeServices } from '../fakes/services';
import { createLocalMedia } from '../support/factories';
import { advanceTime, installFakeClock } from '../support/clock';

// axios reads this global when it loads, so the API modules are loaded again.
global.FormData = NativeFormData;
jest.resetModules();
const { configureApiClient } = require('../../src/api/client');
const { client } = require('../../src/api/generated/client.gen');
const {
  UPLOAD_STALL_TIMEOUT_MS,
  uploadLocalMedia,
} = require('../../src/api/upload');
const { setPlatform } = require('../services/native/support/platform');
const { setServices } = require('../../src/services/registry');

const FILE_PART = {
  uri: 'file:///photo.jpg',
  name: 'photo.jpg',
  type: 'image/jpeg',
};

/** Starts an upload as on a phone, and returns the request that axios would send. */
async function startUpload(options = {}) {
  const services = createFakeServices();
  services.files.createUploadPart = () => FILE_PART;
  setServices(services);
  configureApiClient(services.apiBaseUrl);
  const adapter = jest.fn(() => new Promise(() => {}));
  client.setConfig({ adapter });

  uploadLocalMedia(createLocalMedia(services), {
    reportId: 'report-1',
    order: 0,
    signal: new AbortController().signal,
    ...options,
  });
  await advanceTime();
  return adapter.mock.calls[0][0];
}

beforeEach(() => {
  installFakeClock();
});

it("gives React Native's FormData the file as a part with a URI", async () => {
  const request = await startUpload();

  expect(request.data.getParts()).toEqual(
    expect.arrayContaining([
      expect.objectContaining({ fieldName: 'file', ...FILE_PART }),
      expect.objectContaining({ fieldName: 'order', string: '0' }),
    ]),
  );
});

it('sets no overall timeout', async () => {
  const request = await startUpload();

  expect(request.timeout).toBe(0);
});

it('continues past the stall timeout while bytes are sent', async () => {
  const request = await startUpload();

  await advanceTime(UPLOAD_STALL_TIMEOUT_MS - 1);
  request.onUploadProgress({ progress: 0.1 });
  await advanceTime(UPLOAD_STALL_TIMEOUT_MS - 1);

  expect(request.signal.aborted).toBe(false);
});

it.each([
  ['ios', 1],
  ['android', 0.5],
])(
  'on %s reports a count equal to the size as %d',
  async (platform, expectedFraction) => {
    setPlatform(platform);
    const onProgress = jest.fn();
    const request = await startUpload({ onProgress });

    request.onUploadProgress({
      progress: 1,
      event: { loaded: 800, total: 800 },
    });

    expect(onProgress).toHaveBeenCalledWith(expectedFraction);
  },
);
