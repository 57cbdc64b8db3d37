import { RADIANS } from '@/domain/places/geometry';

const FOOT = { x: 0, y: -14 };

function ray(degrees: number, from: number, to: number): string {
  const point = (length: number): string =>
    `${FOOT.x + Math.sin(degrees * RADIANS) * length} ${FOOT.y + Math.cos(degrees * RADIANS) * length}`;
  return `M${point(from)}L${point(to)}`;
}

/** A wall sundial under a crescent, inside a mosque's arch. `room` is half the picture's width. */
export function sundial(room: number, ink: string, shadow: string): string {
  const hours = [-75, -50, -25, 0, 50, 75].map((degrees) =>
    ray(degrees, 20, 70 - Math.abs(degrees) * 0.36),
  );
  return `<svg viewBox="${-room} ${-room} ${2 * room} ${2 * room}" fill="none" stroke="${ink}" stroke-linecap="round" stroke-linejoin="round">
    <path d="M-60 78V-18C-60 -58 -12 -56 0 -84C12 -56 60 -58 60 -18V78z" stroke-width="6"/>
    <path d="${hours.join('')}" stroke-width="4"/>
    <path d="${ray(25, 0, 64)}" stroke="${shadow}" stroke-width="8"/>
    <circle cx="${FOOT.x}" cy="${FOOT.y}" r="8" fill="${shadow}" stroke="none"/>
    <path d="M2 -54A11 11 0 1 0 10 -38A9 9 0 0 1 2 -54z" fill="${ink}" stroke="none"/>
  </svg>`;
}
