import { getPaymentKey, type Payment } from '@/features/settle-payment';
import type { Settlement } from '@/shared/api';

type SectionName = 'yours' | 'others' | 'history';

export type ListItem =
  | { type: 'settled'; key: 'settled' }
  | { type: 'heading'; key: SectionName }
  | { type: 'open'; key: string; payment: Payment }
  | { type: 'confirmed'; key: string; settlement: Settlement };

function buildSection(name: SectionName, items: ListItem[]): ListItem[] {
  return items.length === 0 ? [] : [{ type: 'heading', key: name }, ...items];
}

export function buildListItems(
  transfers: Payment[],
  settlements: Settlement[],
  userId: string,
): ListItem[] {
  const openItems = [
    ...settlements.filter(({ status }) => status !== 'confirmed'),
    ...transfers,
  ].map((payment) => ({ type: 'open' as const, key: getPaymentKey(payment), payment }));
  const confirmedItems = settlements
    .filter(({ status }) => status === 'confirmed')
    .map((settlement) => ({ type: 'confirmed' as const, key: settlement.id, settlement }));
  const isOwnPayment = ({ fromId, toId }: Payment): boolean => fromId === userId || toId === userId;

  return [
    ...(openItems.length === 0 ? [{ type: 'settled', key: 'settled' } as const] : []),
    ...buildSection(
      'yours',
      openItems.filter((item) => isOwnPayment(item.payment)),
    ),
    ...buildSection(
      'others',
      openItems.filter((item) => !isOwnPayment(item.payment)),
    ),
    ...buildSection('history', confirmedItems),
  ];
}
