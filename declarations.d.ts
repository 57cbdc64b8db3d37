// Metro turns an imported asset into the number that it is registered under.
declare module '*.mp3' {
  const asset: number;
  export default asset;
}

declare module '*.ttf' {
  const asset: number;
  export default asset;
}

declare module 'magvar' {
  /** The magnetic declination in degrees, east being positive. */
  export function magvar(
    latitude: number,
    longitude: number,
    altitudeKm: number,
    when: Date,
  ): number;
}

declare module '*.css';

declare module '*.png' {
  const asset: number;
  export default asset;
}

declare module 'subset-font' {
  /** Returns `font` with only the glyphs that `text` needs. */
  export default function subsetFont(font: Buffer, text: string): Promise<Buffer>;
}
