import { describeSystemMessage } from './describe-system-message';

const NAMES = { 'user-1': 'Jonas', 'user-2': 'Leo' };

describe('describeSystemMessage', () => {
  it.each([
    [{ type: 'participantJoined' }, 'Jonas joined'],
    [{ type: 'participantRemoved', userId: 'user-1' }, 'Jonas left'],
    [{ type: 'participantRemoved', userId: 'user-2' }, 'Jonas removed Leo'],
    [{ type: 'eventUpdated', fields: ['startAt', 'endAt'] }, 'Jonas changed the dates'],
    [{ type: 'eventUpdated', fields: ['title', 'endAt'] }, 'Jonas updated the event'],
    [
      { type: 'expenseAdded', title: 'Fuel', amountMinor: 7200, currency: 'EUR' },
      'Jonas added Fuel · €72.00',
    ],
    [{ type: 'unknownType' }, 'Update Wayfolk to see this'],
  ])('words %j', (payload, expectedText) => {
    const text = describeSystemMessage({ senderId: 'user-1', payload }, (userId) => NAMES[userId]);

    expect(text).toBe(expectedText);
  });
});
