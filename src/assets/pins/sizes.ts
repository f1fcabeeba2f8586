/** The sides of the square marker images, in points. */
export const PIN_SIZE = 48;
export const LARGE_PIN_SIZE = 64;
export const DEVICE_POINT_SIZE = 40;

/** A cluster marker's diameter, halo included, in points. */
export const CLUSTER_SIZE = 56;
