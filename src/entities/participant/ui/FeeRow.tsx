import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactNode } from 'react';

import { ListRow } from '@/shared/ui';

import { describeFee, type Fee } from '../lib/fee';
import { FeeBadge } from './FeeBadge';

export function FeeRow({ title, fee }: { title: string; fee: Fee }): ReactNode {
  return (
    <ListRow
      icon={Ticket}
      title={title}
      subtitle={describeFee(fee)}
      detail={<FeeBadge fee={fee} />}
    />
  );
}
