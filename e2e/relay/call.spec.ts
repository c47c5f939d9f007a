import { createTestEvent, createTestUser, expect, pressButton, test } from '../support';
import { expectAudioBetween, listStatistics, openRecordedChat } from '../support/call';

test('carries audio through coturn with relay candidates only', async ({ createPhone }) => {
  const users = await Promise.all(['Mira', 'Jonas'].map((name) => createTestUser(name)));
  const event = await createTestEvent(users[0], { members: users.slice(1) });
  const [mira, jonas] = await Promise.all(
    users.map((user) => openRecordedChat(createPhone, user, event)),
  );

  await pressButton(mira, 'Start a call');
  await pressButton(jonas, 'Join the call with Mira');

  await expectAudioBetween(mira, jonas);
  for (const statistics of [await listStatistics(mira, jonas), await listStatistics(jonas, mira)]) {
    const findById = (statisticId) => statistics.find(({ id }) => id === statisticId);
    const { selectedCandidatePairId } = statistics.find(({ type }) => type === 'transport');
    const localCandidate = findById(findById(selectedCandidatePairId).localCandidateId);
    expect(localCandidate).toMatchObject({ candidateType: 'relay', address: '127.0.0.1' });
  }
});
