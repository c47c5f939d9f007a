/** Third-party work that no npm licence of the app covers. A null licence is the public domain. */
export const CREDITS = [
  {
    name: 'GeoNames',
    use: 'places',
    licence: 'CC BY 4.0',
    url: 'https://www.geonames.org/about.html',
  },
  { name: 'Natural Earth', use: 'map', licence: null, url: 'https://www.naturalearthdata.com/' },
  {
    name: 'Matplotlib Basemap',
    use: 'relief',
    licence: 'MIT',
    url: 'https://github.com/matplotlib/basemap',
  },
  { name: 'NOAA ETOPO5', use: 'elevation', licence: null, url: 'https://www.ncei.noaa.gov/' },
  { name: 'Inter', use: 'font', licence: 'OFL-1.1', url: 'https://rsms.me/inter/' },
  {
    name: 'PaddleOCR',
    use: 'receipts',
    licence: 'Apache-2.0',
    url: 'https://github.com/PaddlePaddle/PaddleOCR',
  },
  {
    name: 'FFmpeg, through FFmpegKit',
    use: 'video',
    licence: 'LGPL-3.0',
    url: 'https://github.com/arthenica/ffmpeg-kit',
  },
] as const;
