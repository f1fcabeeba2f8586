export type Coordinates = { lat: number; lng: number };

export type Bounds = {
  west: number;
  south: number;
  east: number;
  north: number;
};
