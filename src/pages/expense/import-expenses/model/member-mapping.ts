import type { Participant } from '@/shared/api';

// A mapping holds, for each member column of the file, a participant's user id or NEW_GUEST.

export const NEW_GUEST = 'guest';

type Person = Pick<Participant, 'userId' | 'displayName'>;

function normalizeName(name: string): string {
  return name
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

function isSameName(first: string, second: string): boolean {
  return first === second;
}

/** "Mira" and "Mira Koch", but not "Mira Koch" and "Mira Lang". */
function isShortForm(first: string, second: string): boolean {
  return first.startsWith(`${second} `) || second.startsWith(`${first} `);
}

/** Matches a name only if it fits exactly one person and that person fits no other name. */
export function suggestMapping(names: string[], people: Person[]): string[] {
  const mapping = names.map(() => NEW_GUEST);
  const columns = names.map((name, index) => ({ index, name: normalizeName(name) }));

  for (const isMatch of [isSameName, isShortForm]) {
    const openColumns = columns.filter(({ index }) => mapping[index] === NEW_GUEST);
    const matches = people
      .filter(({ userId }) => !mapping.includes(userId))
      .flatMap(({ userId, displayName }) => {
        const personName = normalizeName(displayName);
        return openColumns
          .filter(({ name }) => isMatch(name, personName))
          .map(({ index }) => ({ index, userId }));
      });
    for (const { index, userId } of matches) {
      const isUnique =
        matches.filter((match) => match.index === index || match.userId === userId).length === 1;
      if (isUnique) mapping[index] = userId;
    }
  }
  return mapping;
}

/** A participant who was matched to another column is taken from it. */
export function assignColumn(mapping: string[], columnIndex: number, value: string): string[] {
  return mapping.map((current, index) => {
    if (index === columnIndex) return value;
    return current === value ? NEW_GUEST : current;
  });
}
