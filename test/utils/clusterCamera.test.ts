import { getBoundsAround } from '../../src/utils/bbox';
import { getClusterCamera } from '../../src/utils/clusterCamera';
import { ACCRA } from '../../src/utils/geo';
import { createViewport } from '../fakes/map';

const viewport = createViewport({ center: ACCRA, zoom: 12 });

it('zooms in on a cluster that already fills the view', () => {
  expect(getClusterCamera(viewport.bounds, viewport).zoom).toBe(13);
});

it('stops at street level', () => {
  expect(getClusterCamera(getBoundsAround(ACCRA, 0.0003), viewport).zoom).toBe(
    18,
  );
});

it('does not expand the reports of one point', () => {
  expect(getClusterCamera(getBoundsAround(ACCRA, 0), viewport)).toBeNull();
});
