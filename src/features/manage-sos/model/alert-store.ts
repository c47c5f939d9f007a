import { create } from 'zustand';

import { registerUserDataCleanup } from '@/shared/user-data';

import { useSosAlerts, type SosAlert } from './use-sos-alerts';

/** By SOS id, whether the user opened or closed its sheet. A restart shows each alert again. */
const useSheetStates = create<Record<string, boolean | undefined>>(() => ({}));

registerUserDataCleanup(() => useSheetStates.setState({}, true));

export function openSosSheet(sosId: string): void {
  useSheetStates.setState({ [sosId]: true });
}

export function closeSosSheet(sosId: string): void {
  useSheetStates.setState({ [sosId]: false });
}

/** The alert whose sheet is open. Another member's is open until the user closes it. */
export function useVisibleSosAlert(): SosAlert | undefined {
  const sheetStates = useSheetStates();
  return useSosAlerts().find(({ id, isOwn }) => sheetStates[id] ?? !isOwn);
}
