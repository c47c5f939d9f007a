import { collapseBalances } from './collapse-balances';

it.each([
  ['b', 'abcdef'],
  ['h', 'abcdeh'],
])('keeps the row of user %s among six', (userId, expectedUserIds) => {
  const balances = [...'abcdefghi'].map((id) => ({ userId: id }));

  const userIds = collapseBalances(balances, userId).map((balance) => balance.userId);

  expect(userIds).toEqual([...expectedUserIds]);
});
