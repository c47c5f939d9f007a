const WIDTH = 1600;
const HEIGHT = 1200;
const RIDGE_POINT_COUNT = 161;

/** The top and bottom of the sky, then the ridges from back to front. */
const PALETTES = [
  ['#7DBBEF', '#EAF6FD', '#BFD0EE', '#93A4D8', '#566FB4', '#34488A', '#1E2C5C'],
  ['#FF9F7A', '#FFEBD2', '#D5BBBA', '#8FA8BD', '#3F8F87', '#17665E', '#0B423D'],
  ['#7FD0CB', '#FCF4D2', '#B9D6C6', '#86B3AE', '#62A56B', '#2F7A55', '#17503C'],
  ['#5B4A9E', '#FFC9BD', '#D8B4D8', '#A189C4', '#6A5AA0', '#453C7A', '#2A2452'],
  ['#FFC164', '#FFF3DC', '#EFC7A3', '#D79A7E', '#B9663F', '#82402E', '#4E241F'],
];

/** The outline is a sum of rectified sine waves, each of twice the frequency of the last. */
function drawRidge(color: string, layerIndex: number, seed: number): string {
  const phase = seed * 2.3 + layerIndex * 4.1;
  const points = Array.from({ length: RIDGE_POINT_COUNT }, (_, pointIndex) => {
    const x = (pointIndex * WIDTH) / (RIDGE_POINT_COUNT - 1);
    const depth = [1, 2.1, 4.3, 8.7].reduce(
      (sum, frequency) =>
        sum + Math.abs(Math.sin((x / 260 + phase) * frequency)) / frequency ** 1.3,
      0,
    );
    return `${x},${Math.round(310 + layerIndex * 175 + depth * (230 - layerIndex * 40))}`;
  });
  return `<polygon fill="${color}" points="${points.join(' ')} ${WIDTH},${HEIGHT} 0,${HEIGHT}"/>`;
}

/** Draws a mountain view as SVG. Each `seed` gives another one. */
export function drawLandscape(seed: number): string {
  const [skyTop, skyBottom, ...ridgeColors] = PALETTES[seed % PALETTES.length] ?? [];
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
    <linearGradient id="sky" x2="0" y2="0.55">
      <stop stop-color="${skyTop}"/><stop offset="1" stop-color="${skyBottom}"/>
    </linearGradient>
    <rect width="100%" height="100%" fill="url(#sky)"/>
    <circle cx="${400 + ((seed * 370) % 800)}" cy="${230 + ((seed * 90) % 160)}" r="96" fill="#FFF9EC"/>
    ${ridgeColors.map((color, layerIndex) => drawRidge(color, layerIndex, seed)).join('')}
  </svg>`;
}
