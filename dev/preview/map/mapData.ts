import { Delaunay } from 'd3-delaunay';
import { type Bounds, bounds, CRS, latLng, type Point, point } from 'leaflet';
import basemap from './basemap.json';

/** Map geometry is in pixels at this zoom, where a pixel is about 2.4 m. */
export const WORLD_ZOOM = 16;

/** Small coordinates keep their precision in a canvas, which uses float32. */
export const WORLD_ORIGIN = CRS.EPSG3857.latLngToPoint(
  latLng(7, -1),
  WORLD_ZOOM,
);

const WORLD_EXTENT_PX = 1_000_000;
const GAZETTEER_URL = '/server/dawuro/places/places.csv';

export type PlaceKind = 'city' | 'town' | 'neighbourhood';

export type Place = {
  name: string;
  kind: PlaceKind;
  center: Point;
  /** The area that is nearer to this place than to any other. */
  cell: Path2D;
  cellBounds: Bounds;
};

export type MapData = { layers: Record<string, Path2D>; places: Place[] };

function projectPoint(lat: number, lng: number): Point {
  return CRS.EPSG3857.latLngToPoint(latLng(lat, lng), WORLD_ZOOM).subtract(
    WORLD_ORIGIN,
  );
}

function createPath(lines: number[][][]): Path2D {
  const path = new Path2D();
  for (const line of lines) {
    const points = line.map(([lng, lat]) => projectPoint(lat, lng));
    path.moveTo(points[0].x, points[0].y);
    points.forEach(({ x, y }) => path.lineTo(x, y));
  }
  return path;
}

function createLayers(): MapData['layers'] {
  return Object.fromEntries(
    basemap.features.map(({ properties, geometry }) => {
      const depth = geometry.type === 'MultiPolygon' ? 1 : 0;
      const lines = geometry.coordinates.flat(depth) as number[][][];
      return [properties.layer, createPath(lines)];
    }),
  );
}

function parsePlaces(csv: string): Place[] {
  const [, ...rows] = csv.trim().split('\n');
  const places = rows.map(row => {
    const [name, , kind, , , lat, lng] = row.split(',');
    const center = projectPoint(Number(lat), Number(lng));
    return { name, kind: kind as PlaceKind, center };
  });
  const voronoi = Delaunay.from(
    places.map(({ center }) => [center.x, center.y]),
  ).voronoi([
    -WORLD_EXTENT_PX,
    -WORLD_EXTENT_PX,
    WORLD_EXTENT_PX,
    WORLD_EXTENT_PX,
  ]);
  return [...voronoi.cellPolygons()].map(polygon => ({
    ...places[polygon.index],
    cell: new Path2D(voronoi.renderCell(polygon.index)),
    cellBounds: bounds(polygon.map(([x, y]) => point(x, y))),
  }));
}

let mapData: Promise<MapData> | undefined;

export function loadMapData(): Promise<MapData> {
  mapData ??= fetch(GAZETTEER_URL)
    .then(response => response.text())
    .then(csv => ({ layers: createLayers(), places: parsePlaces(csv) }));
  return mapData;
}
