import { useMutation } from '@tanstack/react-query';

import { useParticipants } from '@/entities/participant';
import { listPings, type Event, type Participant, type RecordedPing } from '@/shared/api';
import { getDevice } from '@/shared/device';
import { i18n } from '@/shared/i18n';
import { showErrorToast } from '@/shared/lib/run-request';
import { showToast } from '@/shared/ui';

import { buildGpx, type GpxTrack } from '../lib/build-gpx';

/** At 4 bytes each, this fits the 255 bytes that a file name can have. */
const MAX_FILE_NAME_CHARACTER_COUNT = 60;

interface GpxExport {
  exportGpx(): void;
  isExporting: boolean;
}

async function fetchAllPings(eventId: string): Promise<RecordedPing[]> {
  const pages: RecordedPing[][] = [];
  let cursor: string | undefined;
  do {
    const page = await listPings(eventId, { cursor });
    pages.push(page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return pages.flat();
}

function groupPings(pings: RecordedPing[], participants: Participant[]): GpxTrack[] {
  const tracksByUserId = new Map<string, GpxTrack>(
    participants.map(({ userId, displayName }) => [userId, { name: displayName, pings: [] }]),
  );
  for (const ping of pings) tracksByUserId.get(ping.userId)?.pings.push(ping);
  return [...tracksByUserId.values()].filter((track) => track.pings.length > 0);
}

export function useGpxExport(event: Event): GpxExport {
  const participantsQuery = useParticipants(event.id);

  async function shareTracks(): Promise<void> {
    showToast(i18n.t('history:gpx.exporting'));
    const pings = await fetchAllPings(event.id);
    if (pings.length === 0) return showToast(i18n.t('history:gpx.nothingToExport'));

    // A cached list could lack a member who has pings.
    const { data: participants = [] } = await participantsQuery.refetch({ throwOnError: true });
    await getDevice().sharing.shareTextFile({
      fileName: `${[...event.title].slice(0, MAX_FILE_NAME_CHARACTER_COUNT).join('')}.gpx`,
      mimeType: 'application/gpx+xml',
      content: buildGpx(event.title, groupPings(pings, participants)),
    });
  }

  const { mutate, isPending } = useMutation({ mutationFn: shareTracks, onError: showErrorToast });
  return { exportGpx: () => mutate(), isExporting: isPending };
}
