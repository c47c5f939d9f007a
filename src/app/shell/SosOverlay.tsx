import type { ReactNode } from 'react';

import { SosSheet, useVisibleSosAlert, type SosAlert } from '@/features/manage-sos';
import { useOwnPosition } from '@/features/share-location';

/** A separate component, so that the GPS is read only while the sheet is open. */
function OpenSosSheet({ alert }: { alert: SosAlert }): ReactNode {
  const ownPosition = useOwnPosition(true);
  return <SosSheet alert={alert} ownPosition={ownPosition} />;
}

/** Opens over any screen for another member's SOS, and for the user's own when it is raised. */
export function SosOverlay(): ReactNode {
  const alert = useVisibleSosAlert();
  return alert && <OpenSosSheet key={alert.id} alert={alert} />;
}
