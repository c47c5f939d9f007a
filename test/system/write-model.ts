import { randomUUID } from 'node:crypto';

/**
 * Builds one user's writes, as `[operationName, payload]`, and records their expected result.
 * Each builder takes a unique text and a random positive integer.
 */
export function createWriteModel({ event, users }, poll, user) {
  const { id: eventId, chatId } = event;
  const expected = { messages: [], expenses: [], expenseChanges: [], votedOptionIds: [] };

  function sendMessage(text) {
    const message = { id: randomUUID(), body: text };
    expected.messages.push(message);
    return ['sendMessageOperation', { chatId, input: { ...message, kind: 'text' } }];
  }

  function changeLastMessage(text, change) {
    const message = expected.messages.findLast(({ body }) => body !== '');
    if (!message) return sendMessage(text);
    message.body = change.body ?? '';
    return ['changeMessageOperation', { chatId, messageId: message.id, change }];
  }

  function setVote(_text, randomInteger) {
    const { options } = poll.payload;
    expected.votedOptionIds = [options[randomInteger % options.length].id];
    const change = { type: 'vote', optionIds: expected.votedOptionIds };
    return ['changeMessageOperation', { chatId, messageId: poll.id, change }];
  }

  function changeExpense(action, messageType, expense) {
    expected.expenseChanges.push(`${messageType} ${expense.title}`);
    return ['changeExpenseOperation', { action, eventId, expense }];
  }

  function recordExpense(id, title, randomInteger) {
    const splits = users.map(({ id: userId }, index) => ({
      userId,
      amountMinor: randomInteger * (index + 1),
    }));
    const amountMinor = splits.reduce((sum, split) => sum + split.amountMinor, 0);
    const fields = { payerId: user.id, currency: 'EUR', splitMode: 'exact', date: '2027-07-03' };
    expected.expenses.push({ ...fields, id, title, amountMinor, splits });
    return expected.expenses.at(-1);
  }

  function createExpense(text, randomInteger) {
    return changeExpense(
      'create',
      'expenseAdded',
      recordExpense(randomUUID(), text, randomInteger),
    );
  }

  function updateExpense(text, randomInteger) {
    const expense = expected.expenses.pop();
    if (!expense) return createExpense(text, randomInteger);
    return changeExpense(
      'update',
      'expenseUpdated',
      recordExpense(expense.id, text, randomInteger),
    );
  }

  function deleteExpense(text, randomInteger) {
    const expense = expected.expenses.pop();
    if (!expense) return createExpense(text, randomInteger);
    return changeExpense('delete', 'expenseDeleted', expense);
  }

  return {
    expected,
    builders: {
      sendMessage,
      editMessage: (text) => changeLastMessage(text, { type: 'edit', body: text }),
      deleteMessage: (text) => changeLastMessage(text, { type: 'delete' }),
      setVote,
      createExpense,
      updateExpense,
      deleteExpense,
    },
  };
}

export function calculateBalances(expenses) {
  const balancesByUserId = {};
  for (const { payerId, splits } of expenses) {
    for (const { userId, amountMinor } of splits) {
      balancesByUserId[payerId] = (balancesByUserId[payerId] ?? 0) + amountMinor;
      balancesByUserId[userId] = (balancesByUserId[userId] ?? 0) - amountMinor;
    }
  }
  return balancesByUserId;
}
