import type { Position } from '../places/place';
import { interpolate } from './interpolate';

/** The M25's junctions as [lat, lng], clockwise from the Dartford Crossing, to about a kilometre. */
const M25: readonly (readonly [number, number])[] = [
  [51.465, 0.258],
  [51.426, 0.238],
  [51.388, 0.195],
  [51.34, 0.145],
  [51.288, 0.148],
  [51.272, 0.04],
  [51.259, -0.066],
  [51.264, -0.127],
  [51.259, -0.198],
  [51.275, -0.265],
  [51.31, -0.322],
  [51.305, -0.4],
  [51.323, -0.451],
  [51.374, -0.509],
  [51.401, -0.537],
  [51.439, -0.532],
  [51.468, -0.507],
  [51.495, -0.496],
  [51.561, -0.533],
  [51.642, -0.505],
  [51.683, -0.466],
  [51.706, -0.442],
  [51.716, -0.37],
  [51.715, -0.278],
  [51.685, -0.226],
  [51.684, -0.166],
  [51.682, -0.05],
  [51.679, 0.035],
  [51.68, 0.125],
  [51.613, 0.268],
  [51.574, 0.288],
  [51.53, 0.295],
  [51.495, 0.267],
];

/** Point-in-polygon by ray casting: a ray to the east crosses the ring an odd number of times. */
export function isInsideM25({ lat, lng }: Position): boolean {
  const crossings = M25.filter(([startLat, startLng], index) => {
    const [endLat, endLng] = M25[(index + 1) % M25.length] ?? [startLat, startLng];
    if (lat < Math.min(startLat, endLat) || lat >= Math.max(startLat, endLat)) return false;
    return lng < interpolate(startLng, endLng, (lat - startLat) / (endLat - startLat));
  });
  return crossings.length % 2 === 1;
}
