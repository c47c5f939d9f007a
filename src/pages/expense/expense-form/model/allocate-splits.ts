import type { Split } from '@/shared/api';

interface Share {
  userId: string;
  shareCount: number;
}

/**
 * Splits `amountMinor` in proportion to positive share counts by the largest remainder method.
 * Equal remainders are resolved in the order of `shares`.
 */
export function splitByShares(amountMinor: number, shares: Share[]): Split[] {
  const totalShareCount = shares.reduce((sum, share) => sum + share.shareCount, 0);
  const getRemainder = (share: Share): number => (amountMinor * share.shareCount) % totalShareCount;
  const splits = shares.map((share) => ({
    ...share,
    amountMinor: (amountMinor * share.shareCount - getRemainder(share)) / totalShareCount,
  }));

  const roundedUpSplits = [...splits]
    .sort((first, second) => getRemainder(second) - getRemainder(first))
    .slice(0, amountMinor - sumSplits(splits));
  for (const split of roundedUpSplits) split.amountMinor += 1;
  return splits;
}

/** The remainder goes to the first of `userIds`, one minor unit each. */
export function splitEqually(amountMinor: number, userIds: string[]): Split[] {
  const shares = userIds.map((userId) => ({ userId, shareCount: 1 }));
  return splitByShares(amountMinor, shares).map(({ shareCount, ...split }) => split);
}

export function sumSplits(splits: Split[]): number {
  return splits.reduce((sum, split) => sum + split.amountMinor, 0);
}
