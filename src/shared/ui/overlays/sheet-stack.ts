import { useEffect, useId } from 'react';
import { create } from 'zustand';

/** The ids of the presented sheets, from the bottom one to the top one. */
const useSheetStack = create<{ sheetIds: string[] }>(() => ({ sheetIds: [] }));

export function useHasOpenSheet(): boolean {
  return useSheetStack(({ sheetIds }) => sheetIds.length > 0);
}

/** Keeps the calling sheet in the stack while it is mounted. */
export function useSheetStackEntry(): { isCovered: boolean } {
  const sheetId = useId();

  useEffect(() => {
    useSheetStack.setState(({ sheetIds }) => ({ sheetIds: [...sheetIds, sheetId] }));
    return () =>
      useSheetStack.setState(({ sheetIds }) => ({
        sheetIds: sheetIds.filter((id) => id !== sheetId),
      }));
  }, [sheetId]);

  return { isCovered: useSheetStack(({ sheetIds }) => sheetIds.slice(0, -1).includes(sheetId)) };
}
