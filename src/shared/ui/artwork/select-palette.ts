import { SCENE_PALETTES, type ScenePalette } from '../../config';

const { alpine, autumn, lavender, meadow, sunset } = SCENE_PALETTES;

/** A change to this list changes the covers of existing events. */
const PALETTES = [meadow, sunset, alpine, autumn, lavender];

/** Returns the same palette for the same `seed` on every phone. */
export function selectPalette(seed: string): ScenePalette {
  const checksum = Array.from(seed).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return PALETTES[checksum % PALETTES.length] ?? sunset;
}
