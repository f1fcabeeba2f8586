import { type Bounds, bounds, point } from 'leaflet';
import { type Place, WORLD_ZOOM } from './mapData';
import type { Palette } from './palette';

/** In order of priority, where labels would overlap. */
const LABEL_STYLES = [
  { kind: 'city', minZoom: 5, maxZoom: 13, fontSize: 15 },
  { kind: 'town', minZoom: 7, maxZoom: 20, fontSize: 12 },
  { kind: 'neighbourhood', minZoom: 11, maxZoom: 20, fontSize: 10 },
];

const LABEL_MARGIN_PX = 16;

type Label = { place: Place; fontSize: number; box: Bounds };

/** Lays out the whole country, so that neighbouring tiles agree. */
function layOutLabels(places: Place[], zoom: number): Label[] {
  const labels: Label[] = [];
  for (const { kind, minZoom, maxZoom, fontSize } of LABEL_STYLES) {
    if (zoom < minZoom || zoom > maxZoom) continue;
    for (const place of places.filter(candidate => candidate.kind === kind)) {
      const center = place.center.multiplyBy(2 ** (zoom - WORLD_ZOOM));
      const halfSize = point(place.name.length * 0.36, 0.5)
        .multiplyBy(fontSize)
        .add([LABEL_MARGIN_PX, LABEL_MARGIN_PX]);
      const box = bounds(center.subtract(halfSize), center.add(halfSize));
      if (!labels.some(label => label.box.overlaps(box))) {
        labels.push({ place, fontSize, box });
      }
    }
  }
  return labels;
}

/** `context` and `tileBounds` are in pixels at `zoom`. */
export function drawLabels(
  context: CanvasRenderingContext2D,
  places: Place[],
  tileBounds: Bounds,
  zoom: number,
  palette: Palette,
): void {
  context.textAlign = 'center';
  context.textBaseline = 'middle';
  context.lineWidth = 3;
  context.strokeStyle = palette.urban;
  for (const { place, fontSize, box } of layOutLabels(places, zoom)) {
    if (!box.overlaps(tileBounds)) continue;
    const isNeighbourhood = place.kind === 'neighbourhood';
    const text = isNeighbourhood ? place.name.toUpperCase() : place.name;
    const { x, y } = box.getCenter();
    context.font = `${fontSize}px Inter-SemiBold`;
    context.letterSpacing = isNeighbourhood ? '0.8px' : '0px';
    context.fillStyle = isNeighbourhood ? palette.label : palette.cityLabel;
    context.strokeText(text, x, y);
    context.fillText(text, x, y);
  }
}
