declare module 'vt-pbf' {
  import type { LegacyTile } from 'geojson-vt';

  export function fromGeojsonVt(
    layers: Record<string, LegacyTile>,
    options: { version: number },
  ): Uint8Array;
}

declare module 'fontnik' {
  const fontnik: {
    range: (
      options: { font: Buffer; start: number; end: number },
      callback: (error: Error | null, glyphs: Buffer) => void,
    ) => void;
  };
  export default fontnik;
}

// The package's own index re-exports without file extensions, which NodeNext does not resolve.
declare module 's2-pmtiles' {
  export * from 's2-pmtiles/dist/pmtiles.js';
  export * from 's2-pmtiles/dist/writer.js';
}
