import { use } from 'react';

import { MEMBER_COLORS } from '../../config';
import { ColorSchemeContext } from './color-scheme';

function getMemberColors(joinIndex: number): (typeof MEMBER_COLORS)[number] {
  return MEMBER_COLORS[joinIndex % MEMBER_COLORS.length] ?? MEMBER_COLORS[0];
}

/** The fill of a member's avatar, pin and trail. It is the same in both colour schemes. */
export function getMemberColor(joinIndex: number): string {
  return getMemberColors(joinIndex).fill;
}

/** The colour of a member's name on the current background. */
export function useMemberTextColor(joinIndex: number): string {
  const { fill, tint } = getMemberColors(joinIndex);
  return use(ColorSchemeContext) === 'dark' ? tint : fill;
}
