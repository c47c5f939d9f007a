import { fireEvent, screen } from '@testing-library/react-native';

import { createTestEvent, createTestUser, pickDate, pressButton, renderApp } from '@test/support';

const MAY_DATES = { startAt: '2090-05-01T07:00:00.000Z', endAt: '2090-05-03T16:00:00.000Z' };

async function typeText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

async function openCreateForm() {
  const user = await createTestUser('Mira');
  const app = await renderApp({ user });
  await pressButton('Create');
  await pressButton(/^Starting from/);
  await typeText('Search for a town or city', 'Munich');
  await pressButton('Munich, Bavaria, Germany');
  return { user, app };
}

async function openEditForm(eventOverrides) {
  const { event, organiser } = await createTestEvent(eventOverrides);
  await renderApp({ user: organiser, path: `/events/${event.id}` });
  await pressButton('Edit');
  return { event, organiser };
}

describe('creating an event', () => {
  it('saves the times in the chosen time zone and opens the event', async () => {
    const { user } = await openCreateForm();
    await typeText('Title', 'Songkran');
    fireEvent.press(screen.getByRole('radio', { name: 'Family' }));
    await pickDate(/^Start date/, '2090-04-13');
    await pressButton(/^Time zone/);
    await typeText('Search by city or country', 'thailand');
    fireEvent.press(await screen.findByText('Bangkok'));

    await pressButton('Create event');

    expect(await screen.findByText("You're the organiser")).toBeOnTheScreen();
    expect((await user.api.get('/events')).items).toMatchObject([
      { title: 'Songkran', type: 'family', startAt: '2090-04-13T02:00:00.000Z' },
    ]);
  });

  it('takes the time zone from the origin', async () => {
    await openCreateForm();

    expect(await screen.findByText('Berlin · Central European Time')).toBeOnTheScreen();
  });

  it('shows the error of each invalid field', async () => {
    await openCreateForm();
    await typeText('Capacity', '900');
    fireEvent.press(screen.getByRole('switch'));

    await pressButton('Create event');

    expect(await screen.findByText('Give your event a title.')).toBeOnTheScreen();
    expect(screen.getByText('Enter a number from 1 to 500.')).toBeOnTheScreen();
    expect(screen.getByText('Enter a price, or make the event free.')).toBeOnTheScreen();
  });

  it('keeps the content when the save fails offline', async () => {
    const { app } = await openCreateForm();
    await typeText('Title', 'Songkran');
    await app.setOnline(false);

    await pressButton('Create event');

    expect(await screen.findByRole('alert')).toHaveTextContent(/You're offline/);
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Songkran');
  });

  it('asks before discarding typed text', async () => {
    await openCreateForm();
    await typeText('Title', 'Songkran');

    await pressButton('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('acceptance 5: keeps the paid event of an unverified user as a draft and prompts to verify', async () => {
    const { user } = await openCreateForm();
    await typeText('Title', 'Pottery');
    fireEvent.press(screen.getByRole('switch'));
    await typeText('Price per person', '45');

    await pressButton('Create event');

    expect(await screen.findByRole('button', { name: 'Get verified' })).toBeOnTheScreen();
    expect((await user.api.get('/events')).items).toMatchObject([
      { status: 'draft', priceMinor: 4500 },
    ]);
  });

  it('saves a draft', async () => {
    await openCreateForm();
    await typeText('Title', 'Songkran');

    await pressButton('Save draft');

    expect(await screen.findByText(/Only you can see this draft/)).toBeOnTheScreen();
  });
});

describe('editing an event', () => {
  it("acceptance 4: moves the invite's expiry when the end moves 2 days later", async () => {
    await openEditForm(MAY_DATES);
    await pickDate(/^End date/, '2090-05-05');

    await pressButton('Save changes');
    await pressButton('Invite');

    expect(await screen.findByText(/until the event ends on Fri 5 May 2090/)).toBeOnTheScreen();
  });

  it('keeps the length of the event when the start moves', async () => {
    await openEditForm(MAY_DATES);

    await pickDate(/^Start date/, '2090-05-08');

    expect(await screen.findByRole('button', { name: /^End date, Wed 10 May/ })).toBeOnTheScreen();
  });

  it('keeps a change that someone else made while the form was open', async () => {
    const { event, organiser } = await openEditForm();
    await typeText('Title', 'Dolomites');
    await organiser.api.patch(`/events/${event.id}`, { capacity: 9 });

    await pressButton('Save changes');

    await screen.findByRole('heading', { name: 'Dolomites' });
    const savedEvent = await organiser.api.get(`/events/${event.id}`);
    expect(savedEvent).toEqual({ ...event, title: 'Dolomites', capacity: 9 });
  });

  it('reports a capacity below the number of participants', async () => {
    await openEditForm();
    await typeText('Capacity', '1');

    await pressButton('Save changes');

    expect(await screen.findByText('2 people have already joined.')).toBeOnTheScreen();
  });
});
