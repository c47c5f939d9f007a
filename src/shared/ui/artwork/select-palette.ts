import { SCENE_PALETTES, type ScenePalette } from '../../config';

const PALETTES = Object.values(SCENE_PALETTES);

/** Returns the same palette for the same `seed` on every phone. */
export function selectPalette(seed: string): ScenePalette {
  const checksum = Array.from(seed).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return PALETTES[checksum % PALETTES.length] ?? SCENE_PALETTES.sunset;
}
