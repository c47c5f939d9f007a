import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { CallMember } from '@/shared/api';
import { FontScaleLimit, useIsLargeText } from '@/shared/ui';

import type { MemberStatus } from '../model/member-status';
import { MemberTile } from './MemberTile';

/** A shorter window has room for only one row of large tiles. */
const MIN_TWO_ROW_HEIGHT = 840;
/** At the default text size. A narrower third would break the longest status. */
const MIN_THREE_COLUMN_WIDTH = 360;

interface MemberGridProps {
  members: CallMember[];
  getStatus(member: CallMember): MemberStatus;
}

export function MemberGrid({ members, getStatus }: MemberGridProps): ReactNode {
  const { width, height, fontScale } = useWindowDimensions();
  const maxLargeTileCount = height >= MIN_TWO_ROW_HEIGHT ? 4 : 2;
  const isCompact = useIsLargeText() || members.length > maxLargeTileCount;
  const hasThreeColumns = isCompact && width / fontScale >= MIN_THREE_COLUMN_WIDTH;

  return (
    <View className="-m-1 flex-row flex-wrap justify-center">
      {members.map((member) => (
        <View key={member.userId} className={`p-1 ${hasThreeColumns ? 'w-[33.3%]' : 'w-1/2'}`}>
          <FontScaleLimit>
            <MemberTile member={member} status={getStatus(member)} isCompact={isCompact} />
          </FontScaleLimit>
        </View>
      ))}
    </View>
  );
}
