import { type Bounds, bounds, type Coords, GridLayer } from 'leaflet';
import { drawLabels } from './drawLabels';
import { type MapData, WORLD_ORIGIN, WORLD_ZOOM } from './mapData';
import type { Palette } from './palette';
import { getStreets } from './streets';

const TILE_SIZE_PX = 256;
const MAIN_STREET_MIN_ZOOM = 11;
const MINOR_STREET_MIN_ZOOM = 13;

/** `context` and `worldBounds` are in pixels at `WORLD_ZOOM`. */
function drawGeometry(
  context: CanvasRenderingContext2D,
  { layers, places }: MapData,
  worldBounds: Bounds,
  zoom: number,
  palette: Palette,
): void {
  function fillPath(path: Path2D, color: string): void {
    context.fillStyle = color;
    context.fill(path, 'evenodd');
  }

  /** Lines narrow more slowly than the map shrinks, so that they stay visible. */
  function strokePath(path: Path2D, color: string, widthPx: number): void {
    context.strokeStyle = color;
    context.lineWidth = widthPx * 1.45 ** (WORLD_ZOOM - zoom);
    context.stroke(path);
  }

  fillPath(layers.urban, palette.urban);
  for (const place of zoom >= MAIN_STREET_MIN_ZOOM ? places : []) {
    if (!place.cellBounds.overlaps(worldBounds)) continue;
    const { minor, main, parks } = getStreets(place);
    context.save();
    context.clip(place.cell);
    fillPath(parks, palette.park);
    if (zoom >= MINOR_STREET_MIN_ZOOM) strokePath(minor, palette.street, 3);
    strokePath(main, palette.street, 6);
    context.clip(layers.urban);
    strokePath(place.cell, palette.street, 10);
    context.restore();
  }
  const countryScale = 1.25 ** Math.max(0, MAIN_STREET_MIN_ZOOM - zoom);
  strokePath(layers.river, palette.water, 12 * countryScale);
  fillPath(layers.water, palette.water);
  strokePath(layers.road, palette.road, 16 * countryScale);
  strokePath(layers.border, palette.border, 12 * countryScale);
}

/** Draws its own tiles, so that the preview needs no tile server. */
export class BasemapLayer extends GridLayer {
  constructor(private mapData: MapData, private palette: Palette) {
    super({ tileSize: TILE_SIZE_PX });
  }

  protected createTile(coords: Coords): HTMLCanvasElement {
    const canvas = document.createElement('canvas');
    canvas.width = canvas.height = TILE_SIZE_PX * devicePixelRatio;
    const context = canvas.getContext('2d')!;
    const scale = 2 ** (coords.z - WORLD_ZOOM);
    const start = coords
      .multiplyBy(TILE_SIZE_PX)
      .subtract(WORLD_ORIGIN.multiplyBy(scale));
    const end = start.add([TILE_SIZE_PX, TILE_SIZE_PX]);

    context.fillStyle = this.palette.land;
    context.fillRect(0, 0, canvas.width, canvas.height);
    context.lineCap = context.lineJoin = 'round';
    context.scale(devicePixelRatio, devicePixelRatio);
    context.translate(-start.x, -start.y);

    context.save();
    context.scale(scale, scale);
    const worldBounds = bounds(start.divideBy(scale), end.divideBy(scale));
    drawGeometry(context, this.mapData, worldBounds, coords.z, this.palette);
    context.restore();

    drawLabels(
      context,
      this.mapData.places,
      bounds(start, end),
      coords.z,
      this.palette,
    );
    return canvas;
  }
}
