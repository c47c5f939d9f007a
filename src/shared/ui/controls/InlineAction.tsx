import type { ReactNode } from 'react';

import type { ColorToken } from '../../config';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import type { ButtonAction } from './Button';

/** A text action at the end of a row. Negative margins keep its target from enlarging the row. */
export function InlineAction({
  label,
  onPress,
  color = 'primary',
}: ButtonAction & { color?: ColorToken }): ReactNode {
  return (
    <Touchable
      onPress={() => onPress()}
      className="-my-3 min-h-11 min-w-11 items-end justify-center"
    >
      <Text variant="label" weight="semibold" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}
