import { applyMessageChange } from './message-change';

const applyChange = (message, change) =>
  applyMessageChange(message, change, 'mira', '2027-01-15T08:00:00.000Z');

describe('applyMessageChange', () => {
  it("moves the user's vote and keeps the other votes", () => {
    const options = [
      { id: 'a', voterIds: ['mira', 'leo'] },
      { id: 'b', voterIds: ['jonas'] },
    ];

    const message = applyChange(
      { kind: 'poll', payload: { options } },
      { type: 'vote', optionIds: ['b'] },
    );

    expect(message.payload.options.map((option) => option.voterIds)).toEqual([
      ['leo'],
      ['jonas', 'mira'],
    ]);
  });

  it.each([
    [undefined, true, 'mira'],
    ['mira', false, undefined],
    ['leo', true, 'leo'],
    ['leo', false, 'leo'],
  ])('changes doneBy %s with isDone %s to %s', (doneBy, isDone, expectedDoneBy) => {
    const checklist = { kind: 'checklist', payload: { items: [{ id: 'a', doneBy }] } };

    const message = applyChange(checklist, { type: 'tick', itemId: 'a', isDone });

    expect(message.payload.items[0].doneBy).toBe(expectedDoneBy);
  });

  it("replaces the user's reaction", () => {
    const reactions = [{ userId: 'mira', type: 'like' }];

    const message = applyChange({ reactions }, { type: 'react', reactionType: 'love' });

    expect(message.reactions).toEqual([{ userId: 'mira', type: 'love' }]);
  });

  it('does not edit a deleted message', () => {
    const deletedMessage = applyChange({ kind: 'text', body: 'At 8' }, { type: 'delete' });

    expect(applyChange(deletedMessage, { type: 'edit', body: 'At 9' }).body).toBe('');
  });
});
