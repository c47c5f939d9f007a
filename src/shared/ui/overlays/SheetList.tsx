import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import type { FlatListProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN } from '../../config';

type SheetListProps<Item> = Pick<
  FlatListProps<Item>,
  | 'data'
  | 'renderItem'
  | 'keyExtractor'
  | 'onEndReached'
  | 'ListEmptyComponent'
  | 'ListHeaderComponent'
  | 'ListFooterComponent'
>;

/** The virtualised list of a tall Sheet, with the screen's margins. */
export function SheetList<Item>(listProps: SheetListProps<Item>): ReactNode {
  const insets = useSafeAreaInsets();

  return (
    <BottomSheetFlatList
      {...listProps}
      initialNumToRender={15}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        paddingHorizontal: SCREEN_MARGIN,
        paddingBottom: insets.bottom + SCREEN_MARGIN,
      }}
    />
  );
}
