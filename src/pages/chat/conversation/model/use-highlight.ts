import { useEffect, useState } from 'react';

const HIGHLIGHT_DURATION_MS = 2_500;

/** Holds a message id for HIGHLIGHT_DURATION_MS after it is set. */
export function useHighlight(): [string | undefined, (messageId: string) => void] {
  const [messageId, setMessageId] = useState<string>();

  useEffect(() => {
    if (!messageId) return undefined;
    const timer = setTimeout(() => setMessageId(undefined), HIGHLIGHT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [messageId]);

  return [messageId, setMessageId];
}
