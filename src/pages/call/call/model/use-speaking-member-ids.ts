import { useFocusEffect } from '@react-navigation/native';
import { focusManager, replaceEqualDeep } from '@tanstack/react-query';
import { useCallback, useState } from 'react';

import { getCallSession } from '@/features/group-call';

const SAMPLE_INTERVAL_MS = 300;
/** A member counts as speaking for this many samples, which bridges the gaps between words. */
const HOLD_SAMPLE_COUNT = 4;

/** Samples the audio levels only while the screen is visible. */
export function useSpeakingMemberIds(): string[] {
  const [speakingIds, setSpeakingIds] = useState<string[]>([]);

  useFocusEffect(
    useCallback(() => {
      let samples: string[][] = [];
      const timer = setInterval(async () => {
        if (!focusManager.isFocused()) return;
        const sample = (await getCallSession()?.listSpeakingMemberIds()) ?? [];
        samples = [...samples, sample].slice(-HOLD_SAMPLE_COUNT);
        const ids = [...new Set(samples.flat())].sort();
        setSpeakingIds((previousIds) => replaceEqualDeep(previousIds, ids));
      }, SAMPLE_INTERVAL_MS);
      return () => clearInterval(timer);
    }, []),
  );

  return speakingIds;
}
