const sharedColors = { paper: '#FFFFFF', light: '#FFF4DE', glow: '#FFD27A' };

/** `haze` to `deep` colour the layers from back to front. `sky` is a top-to-bottom gradient. */
const sunset = {
  ...sharedColors,
  sky: { light: ['#FFB997', '#FFEBD2'], dark: ['#2B3A5E', '#F2A783'] },
  haze: '#D5BBBA',
  far: '#8FA8BD',
  middle: '#3F8F87',
  near: '#17665E',
  deep: '#0B423D',
  accent: '#F0704F',
};

export type ScenePalette = typeof sunset;

export const SCENE_PALETTES = {
  sunset,
  alpine: {
    ...sharedColors,
    sky: { light: ['#A3D2F6', '#EAF6FD'], dark: ['#182650', '#86A9E0'] },
    haze: '#BFD0EE',
    far: '#93A4D8',
    middle: '#566FB4',
    near: '#34488A',
    deep: '#1E2C5C',
    accent: '#FF8A5C',
  },
  meadow: {
    ...sharedColors,
    sky: { light: ['#A2DEDA', '#FCF4D2'], dark: ['#123C4A', '#A9C9A0'] },
    haze: '#B9D6C6',
    far: '#86B3AE',
    middle: '#62A56B',
    near: '#2F7A55',
    deep: '#17503C',
    accent: '#E8623F',
  },
  lavender: {
    ...sharedColors,
    sky: { light: ['#CBB6EE', '#FFDED6'], dark: ['#2A2256', '#DE97AE'] },
    haze: '#D8B4D8',
    far: '#A189C4',
    middle: '#6A5AA0',
    near: '#453C7A',
    deep: '#2A2452',
    accent: '#FF8F70',
  },
  autumn: {
    ...sharedColors,
    sky: { light: ['#FFD08A', '#FFF3DC'], dark: ['#43283F', '#EDA566'] },
    haze: '#EFC7A3',
    far: '#D79A7E',
    middle: '#B9663F',
    near: '#82402E',
    deep: '#4E241F',
    accent: '#1F9A8B',
  },
} satisfies Record<string, ScenePalette>;
