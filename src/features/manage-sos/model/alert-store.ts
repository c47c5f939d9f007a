import { create } from 'zustand';

import { registerUserDataCleanup } from '@/shared/user-data';

/** By SOS id, whether the user opened or closed its sheet. A restart shows each alert again. */
export const useSheetStates = create<Record<string, boolean | undefined>>(() => ({}));

registerUserDataCleanup(() => useSheetStates.setState({}, true));

export function openSosSheet(sosId: string): void {
  useSheetStates.setState({ [sosId]: true });
}

export function closeSosSheet(sosId: string): void {
  useSheetStates.setState({ [sosId]: false });
}
