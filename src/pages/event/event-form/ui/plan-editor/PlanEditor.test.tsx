import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pickDate, pressButton, renderApp } from '@test/support';
import { createPlannedEvent } from '@test/support/test-plan';

async function openEditor(overrides) {
  const { event, organiser, fetchPlan } = await createPlannedEvent({
    memberNames: [],
    ...overrides,
  });
  await renderApp({ user: organiser, path: `/event-form/${event.id}` });
  return { fetchPlan };
}

it('saves an added stop after moving it up', async () => {
  const { fetchPlan } = await openEditor();
  await pressButton('Add a stop');
  fireEvent.changeText(screen.getByLabelText('Search for a town or city'), 'Freising');
  await pressButton('Freising, Bavaria, Germany');
  await pressButton('Use this place');

  await pressButton('Freising, Visit');
  await pressButton('Move up');
  await pressButton(/^Save/);

  await waitFor(async () =>
    expect((await fetchPlan()).days[0].stops.map((stop) => stop.label)).toEqual([
      'Munich Central Station',
      'Freising',
      'Dachau',
    ]),
  );
});

it('adds an agenda item after the last one', async () => {
  const { fetchPlan } = await openEditor();

  await pressButton('Add an agenda item');
  fireEvent.changeText(screen.getByLabelText('Topic'), 'Stargazing');
  await pressButton(/^Save/);

  await waitFor(async () =>
    expect((await fetchPlan()).agenda[1]).toMatchObject({
      start: '21:00',
      end: '22:00',
      title: 'Stargazing',
    }),
  );
});

it('extends the event for a day that is added after its end', async () => {
  const { fetchPlan } = await openEditor();

  await pressButton('Add a day');
  await pressButton(/^Save/);

  await waitFor(async () => expect((await fetchPlan()).days[6]?.date).toBe('2040-03-07'));
});

it("moves the first day with the event's start time", async () => {
  await openEditor({ timezone: 'Asia/Bangkok' });

  await pickDate(/^Start time/, '10:30');

  expect(await screen.findByRole('button', { name: /^Day starts at, 10:30/ })).toBeOnTheScreen();
});

it('refuses a date that another day has', async () => {
  await openEditor();

  await pickDate(/^Day 1/, '2040-03-02');

  expect(
    await screen.findByText('The plan already has a day on Fri 2 Mar 2040.'),
  ).toBeOnTheScreen();
});

describe('shortening a six-day event to four days', () => {
  async function shortenEvent() {
    const editor = await openEditor();
    await pickDate(/^End date/, '2040-03-04');
    await pressButton(/^Save/);
    await screen.findByText('Remove days 5–6 from the plan?');
    return editor;
  }

  it('removes days 5 and 6 after a confirmation', async () => {
    const { fetchPlan } = await shortenEvent();

    await pressButton('Remove and save');

    await waitFor(async () => expect((await fetchPlan()).days).toHaveLength(4));
  });

  it('keeps every day if the user declines', async () => {
    const { fetchPlan } = await shortenEvent();

    await pressButton('Keep editing');

    expect(await screen.findByRole('radio', { name: /^Day 6/ })).toBeOnTheScreen();
    expect((await fetchPlan()).days).toHaveLength(6);
  });
});
