import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ListRow } from '../content/ListRow';
import type { ButtonAction } from '../controls/Button';
import { Sheet, type SheetProps } from './Sheet';

export interface SheetAction extends ButtonAction {
  description?: string;
  isDestructive?: boolean;
}

interface ActionSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose' | 'title'> {
  /** Falsy entries are skipped, so that `canEdit && { ... }` works. */
  actions: readonly (SheetAction | false | null | undefined)[];
}

/** A menu. A press closes the sheet and then runs the action. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactNode {
  return (
    <Sheet {...sheetProps}>
      <View>
        {actions.map(
          (action) =>
            action && (
              <ListRow
                key={action.label}
                title={action.label}
                subtitle={action.description}
                icon={action.icon}
                isDestructive={action.isDestructive}
                hasChevron={false}
                onPress={() => {
                  sheetProps.onClose();
                  action.onPress();
                }}
              />
            ),
        )}
      </View>
    </Sheet>
  );
}
