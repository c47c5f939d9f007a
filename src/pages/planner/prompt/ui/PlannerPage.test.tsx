import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createTestUser, pressButton, renderApp } from '@test/support';

const ROAD_TRIP_TEXT = 'road trip to the mountains next Friday for 4 days from the city';
const MUNICH = { label: 'Munich', lat: 48.137, lng: 11.575 };

async function openPlanner() {
  const user = await createTestUser('Mira');
  await user.api.put('/me', { displayName: 'Mira', homePlace: MUNICH });
  return renderApp({ user, path: '/planner' });
}

async function submitDescription(text) {
  fireEvent.changeText(await screen.findByLabelText('Describe your plan'), text);
  await pressButton('Draft my plan');
}

async function selectHomeCity() {
  fireEvent.press(await screen.findByRole('radio', { name: /^Munich/ }));
}

async function openDraft() {
  await openPlanner();
  await submitDescription(ROAD_TRIP_TEXT);
  await selectHomeCity();
  await pressButton('Continue');
  await screen.findByText('Use draft');
}

function listDayChips() {
  return screen.getAllByRole('radio', { name: /^Day \d/ });
}

it('acceptance 2: drafts four dated days with stops and prefills Create Event', async () => {
  await openDraft();

  expect(listDayChips()).toHaveLength(4);
  expect(listDayChips()[0]).toHaveAccessibleName(/^Day 1, Fri \d+/);
  expect(await screen.findByLabelText(/^Stop 2, /)).toBeOnTheScreen();

  await pressButton('Use draft');

  expect(await screen.findByLabelText('Starting from, Munich')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Road trip' })).toBeChecked();
  expect(listDayChips()).toHaveLength(4);
});

it.each([
  ['for 9 people', ''],
  ['max 12', '12'],
])('prefills the capacity of a picnic "%s" with "%s"', async (phrase, expectedCapacity) => {
  await openPlanner();
  await submitDescription(`picnic in Munich tomorrow ${phrase}`);

  await pressButton('Use draft');

  expect(await screen.findByLabelText('Capacity')).toHaveDisplayValue(expectedCapacity);
});

it('shows what it understood above the questions', async () => {
  await openPlanner();

  await submitDescription(ROAD_TRIP_TEXT);

  expect(await screen.findByText('4 days')).toBeOnTheScreen();
});

it('drafts for a date from the picker', async () => {
  await openPlanner();
  await submitDescription('picnic in Munich for 9 people');
  fireEvent.press(await screen.findByRole('radio', { name: 'Pick a date' }));
  fireEvent.changeText(screen.getByTestId('date-picker'), '2040-06-02');

  await pressButton('Continue');

  expect(await screen.findByText('Sat 2 Jun 2040 · 9 people')).toBeOnTheScreen();
});

it('drafts again with an adjusted day count', async () => {
  await openDraft();

  await pressButton('Adjust');
  await pressButton('Increase Days');
  await pressButton('Update draft');

  await waitFor(() => expect(screen.getByText(/^5 days · /)).toBeOnTheScreen());
});

it('asks for a description when the text is blank', async () => {
  await openPlanner();

  await submitDescription('  ');

  expect(await screen.findByText('Describe your plan, or pick an example.')).toBeOnTheScreen();
});

it('requires the origin but not the group size', async () => {
  await openPlanner();
  await submitDescription(ROAD_TRIP_TEXT);
  await screen.findByText('How many people are coming?');

  await pressButton('Continue');

  expect(await screen.findAllByText('Choose an answer to continue.')).toHaveLength(1);
});

it.each([
  ['an answer', selectHomeCity],
  ['going back', () => pressButton('Back')],
])('hides the count of unanswered questions after %s', async (_, runAction) => {
  await openPlanner();
  await submitDescription(ROAD_TRIP_TEXT);
  await pressButton('Continue');
  const toast = await screen.findByText('One question still needs an answer.');

  await runAction();

  expect(toast).not.toBeOnTheScreen();
});

it('drafts three Saturday sessions from the workshop example', async () => {
  await openPlanner();
  await pressButton(/^Pottery workshop/);
  await pressButton('Draft my plan');
  await selectHomeCity();

  await pressButton('Continue');

  expect(await screen.findAllByRole('radio', { name: /^Day \d, Sat/ })).toHaveLength(3);
});

describe('a failed request', () => {
  async function failRequest() {
    const app = await openPlanner();
    await submitDescription(ROAD_TRIP_TEXT);
    fireEvent.press(await screen.findByRole('radio', { name: 'Find a place' }));
    fireEvent.changeText(screen.getByLabelText('Search for a town or city'), 'Innsbruck');
    await pressButton('Innsbruck, Tyrol, Austria');
    await app.setOnline(false);
    await pressButton('Continue');
    await screen.findByText("Couldn't build a plan — edit manually");
    return app;
  }

  it('keeps what was understood for the form', async () => {
    await failRequest();

    await pressButton('Edit manually');

    expect(await screen.findByLabelText('Starting from, Innsbruck')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Start.*, Fri /)).toBeOnTheScreen();
  });

  it('succeeds on Retry', async () => {
    const app = await failRequest();
    await app.setOnline(true);

    await pressButton('Retry');

    expect(await screen.findByText('Use draft')).toBeOnTheScreen();
  });
});
