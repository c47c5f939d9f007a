import * as fc from 'fast-check';

import {
  createMessageCache,
  mergeChanges,
  mergeMessage,
  mergeOlderPage,
  trimMessageCache,
} from './message-cache';

function buildMessage(sequence, revision = sequence, body = '') {
  return { id: `message-${sequence}`, sequence, revision, body };
}

/** A history page with the sequences from `firstSequence` to `lastSequence`, newest first. */
function buildPage(firstSequence, lastSequence, { revision = lastSequence, body } = {}) {
  const items = Array.from({ length: lastSequence - firstSequence + 1 }, (_, index) =>
    buildMessage(lastSequence - index, lastSequence - index, body),
  );
  return { items, revision };
}

const listSequences = (cache) => cache.messages.map((message) => message.sequence);

describe('mergeMessage', () => {
  it('advances the cursor to the next revision', () => {
    const cache = mergeMessage(createMessageCache(buildPage(1, 2)), buildMessage(3));

    expect(listSequences(cache)).toEqual([1, 2, 3]);
    expect(cache.revision).toBe(3);
  });

  it('adds a message after a gap and leaves the cursor before the gap', () => {
    const cache = mergeMessage(createMessageCache(buildPage(1, 2)), buildMessage(4));

    expect(listSequences(cache)).toEqual([1, 2, 4]);
    expect(cache.revision).toBe(2);
  });

  it('ignores an earlier revision of a cached message', () => {
    const editedMessage = buildMessage(1, 2, 'edited');
    const cache = createMessageCache({ items: [editedMessage], revision: 2 });

    expect(mergeMessage(cache, buildMessage(1, 1, 'original'))).toEqual(cache);
  });

  it('advances the cursor past a change to a message before startSequence', () => {
    const cache = mergeMessage(createMessageCache(buildPage(5, 6)), buildMessage(1, 7));

    expect(listSequences(cache)).toEqual([5, 6]);
    expect(cache.revision).toBe(7);
  });
});

describe('mergeOlderPage', () => {
  it("prepends the page and rewinds the cursor to the page's revision", () => {
    const cache = createMessageCache(buildPage(3, 4, { revision: 6 }));

    const mergedCache = mergeOlderPage(cache, buildPage(1, 2, { revision: 5 }));

    expect(listSequences(mergedCache)).toEqual([1, 2, 3, 4]);
    expect(mergedCache).toMatchObject({ startSequence: 1, revision: 5 });
  });

  it('ignores a page that does not adjoin the cache', () => {
    const cache = createMessageCache(buildPage(9, 10));

    expect(mergeOlderPage(cache, buildPage(1, 2))).toBe(cache);
  });
});

describe('trimMessageCache', () => {
  it('returns a cache within the limits unchanged', () => {
    const cache = createMessageCache(buildPage(1, 300));

    expect(trimMessageCache(cache)).toBe(cache);
  });

  it('keeps the newest 300 messages and the cursor', () => {
    const cache = trimMessageCache(createMessageCache(buildPage(1, 1000)));

    expect(cache).toEqual(createMessageCache(buildPage(701, 1000)));
  });

  it('keeps fewer messages when they have the maximum length', () => {
    const page = buildPage(1, 300, { body: 'a'.repeat(4000) });

    const cache = trimMessageCache(createMessageCache(page));

    expect(cache.messages).toHaveLength(49);
    expect(cache.startSequence).toBe(252);
  });
});

describe('a cache whose inputs are dropped, delayed, repeated and reordered', () => {
  const PAGE_SIZE = 3;

  /** A server and a client. Each delivery is a socket event or a response that is in flight. */
  function createSimulation(initialCount) {
    const messages = buildPage(1, initialCount).items.reverse();
    let revision = initialCount;
    const getHistory = (beforeSequence) => ({
      items: messages
        .slice(0, beforeSequence - 1)
        .slice(-PAGE_SIZE)
        .reverse(),
      revision,
    });
    const getChanges = (afterRevision) => ({
      items: messages.filter((message) => message.revision > afterRevision),
      revision,
    });

    const deliveries = [];
    let cache = createMessageCache(getHistory(initialCount + 1));

    function writeMessage(index) {
      revision += 1;
      const message = buildMessage(index + 1, revision);
      messages[index] = message;
      deliveries.push(() => mergeMessage(cache, message));
    }

    const actions = {
      post: () => writeMessage(messages.length),
      edit: (index) => writeMessage(index % messages.length),
      requestChanges() {
        const afterRevision = cache.revision;
        const changes = getChanges(afterRevision);
        deliveries.push(() => mergeChanges(cache, afterRevision, changes));
      },
      requestOlderPage() {
        const page = getHistory(cache.startSequence);
        deliveries.push(() => mergeOlderPage(cache, page));
      },
      deliver(index) {
        cache = deliveries.at(-1 - (index % 4))?.() ?? cache;
      },
    };

    return {
      actions,
      getSyncedMessages: () =>
        mergeChanges(cache, cache.revision, getChanges(cache.revision)).messages,
      getExpectedMessages: () => messages.slice(cache.startSequence - 1),
    };
  }

  it("holds the server's messages after one fetch from its cursor", () => {
    const actionNames = [
      'post',
      'edit',
      'requestChanges',
      'requestOlderPage',
      'deliver',
      'deliver',
    ];
    const steps = fc.array(fc.tuple(fc.constantFrom(...actionNames), fc.nat(50)), {
      maxLength: 60,
      size: 'max',
    });

    fc.assert(
      fc.property(fc.integer({ min: 1, max: 12 }), steps, (initialCount, steps) => {
        const simulation = createSimulation(initialCount);

        for (const [actionName, index] of steps) simulation.actions[actionName](index);

        expect(simulation.getSyncedMessages()).toEqual(simulation.getExpectedMessages());
      }),
      { seed: 1, numRuns: 2000 },
    );
  });
});
