import { ACCRA, CITY_ZOOM } from '../../src/utils/geo';
import { getPreviewCamera } from '../../src/utils/previewCamera';
import { createViewport } from '../fakes/map';

const VIEWPORT = createViewport({ center: ACCRA, zoom: CITY_ZOOM });

describe("a pin just above the preview's right corner", () => {
  const pin = { lat: 5.59, lng: -0.16 };

  function getCamera(hasLocateButton: boolean) {
    return getPreviewCamera(pin, VIEWPORT, {
      coveredHeight: 178,
      hasLocateButton,
    });
  }

  it('is moved from under the locate button', () => {
    expect(getCamera(true).center).toEqual({ lat: ACCRA.lat, lng: pin.lng });
  });

  it('stays if there is no locate button', () => {
    expect(getCamera(false)).toBeNull();
  });
});
