import { readFile } from 'node:fs/promises';

import dayjs from 'dayjs';
import { XMLParser } from 'fast-xml-parser';

import {
  createInviteLink,
  expect,
  getVisibleText,
  pressButton,
  signUp,
  test,
  type Phone,
} from '../support';
import { createApiClient } from '../support/api-client';
import { buildGeolocationOptions, completeSosHold, toggleSharing } from '../support/location';

const LNG = 11.2868;
const AT_THE_TRAILHEAD = buildGeolocationOptions(47.4311, LNG);
/** 220 m to the north. A fourth step would put the phone's clock over 2 minutes ahead. */
const WALK_LATS = [47.4318, 47.4324, 47.4331];
/** Longer than the ping interval of walk mode. */
const STEP_DURATION_MS = 35_000;

async function walkOffline(phone: Phone) {
  for (const latitude of WALK_LATS) {
    await phone.page.context().setGeolocation({ latitude, longitude: LNG, accuracy: 12 });
    await phone.page.clock.fastForward(STEP_DURATION_MS);
    await phone.waitForStoredText(`"ping":{"lat":${latitude}`);
  }
}

/** Moves the organiser's only event so that it ends now. */
async function endEvent({ page }: Phone) {
  const session = await page.evaluate(() => localStorage.getItem('device:secure:session'));
  const api = createApiClient(JSON.parse(session).token);
  const { items } = await api.get('/events');
  await api.patch(`/events/${items[0].id}`, {
    startAt: dayjs().subtract(2, 'day').toISOString(),
    endAt: dayjs().toISOString(),
  });
}

test('a weekend trek with an SOS that is raised without a signal', async ({
  openPhone,
  createPhone,
}) => {
  test.slow();
  const mira = await openPhone({
    ...AT_THE_TRAILHEAD,
    permissions: ['geolocation', 'clipboard-read', 'clipboard-write'],
    reducedMotion: 'reduce',
  });
  const leo = await createPhone({ ...AT_THE_TRAILHEAD, reducedMotion: 'reduce' });
  await leo.page.clock.install();

  await test.step('Mira signs up and plans a two-day trek', async () => {
    await signUp(mira, 'Mira');
    await pressButton(mira, 'Plan with assistant');
    await mira.page
      .getByLabel('Describe your plan')
      .fill('Zugspitze trek from Mittenwald tomorrow for 2 days with 2 people');
    await pressButton(mira, 'Draft my plan');
    await expect(mira.page.getByRole('radio', { name: /^Day \d/ })).toHaveCount(2);
    await pressButton(mira, 'Use draft');
    await expect(mira.page.getByRole('radio', { name: 'Trek' })).toBeChecked();
    await pressButton(mira, 'Create event');
  });

  await test.step('Leo joins by her link', async () => {
    await leo.openApp(await createInviteLink(mira));
    await signUp(leo, 'Leo');
    await pressButton(leo, 'Join event');
    await expect(getVisibleText(mira, /^2 (of 2 )?going/)).toBeVisible();
  });

  await test.step('both share their location in walk mode', async () => {
    for (const phone of [mira, leo]) {
      await pressButton(phone, 'Map');
      await expect(phone.page.getByRole('radio', { name: 'Walk' })).toBeChecked();
      await toggleSharing(phone);
    }
    for (const phone of [mira, leo])
      await expect(getVisibleText(phone, /^Moving · nearby · /)).toBeVisible();
    await pressButton(mira, 'Back');
  });

  await test.step('Leo loses the signal, walks on and raises an SOS', async () => {
    await leo.goOffline();
    await expect(getVisibleText(leo, 'You’re offline. Your trail will send later.')).toBeVisible();
    await walkOffline(leo);
    await completeSosHold(leo);
    await expect(getVisibleText(leo, 'Not sent yet')).toBeVisible();
  });

  await test.step('the SOS survives a restart, and alerts Mira when the signal is back', async () => {
    await leo.restartApp();
    await expect(getVisibleText(leo, 'SOS · Not sent yet')).toBeVisible();
    await leo.goOnline();

    await expect(getVisibleText(mira, 'Leo needs help')).toBeVisible();
    await expect(getVisibleText(mira, '47.43310, 11.28680')).toBeVisible();
  });

  await test.step('Mira responds and finds him on the map', async () => {
    await pressButton(mira, 'On my way');
    await expect(getVisibleText(leo, 'SOS · Mira is on the way')).toBeVisible();
    await pressButton(mira, 'Show on map');

    await expect(getVisibleText(mira, 'Needs help · 220 m north')).toBeVisible();
    await expect(mira.page.getByRole('button', { name: 'SOS from Leo' })).toBeInViewport();
  });

  await test.step('Leo resolves the SOS', async () => {
    await pressButton(leo, 'SOS · Mira is on the way');
    await pressButton(leo, 'I’m safe now');
    await pressButton(leo, 'End SOS');

    await expect(getVisibleText(mira, /^Moving · 220 m north · /)).toBeVisible();
    await expect(getVisibleText(mira, 'SOS · Leo needs help')).toHaveCount(0);
  });

  await test.step('after the end, sharing stops and Mira replays the trek', async () => {
    await endEvent(mira);
    await expect(getVisibleText(mira, '2 trails were recorded')).toBeVisible();
    await expect(leo.page.getByRole('button', { name: 'Stop sharing your location' })).toHaveCount(
      0,
    );

    await pressButton(mira, 'Replay');
    await expect(mira.page.getByRole('slider', { name: 'Time of the trip' })).toBeInViewport();
    await pressButton(mira, 'Play');
    await expect(mira.page.getByRole('button', { name: 'Play again' })).toBeVisible();
    await expect(mira.page.getByRole('img', { name: 'Leo in the replay' })).toBeInViewport();
  });

  await test.step('Leo opens the summary and exports the GPX with his offline walk', async () => {
    await pressButton(leo, /Zugspitze/);
    await pressButton(leo, 'Summary');
    await expect(getVisibleText(leo, 'Distance').locator('..')).toContainText('220 m');

    const download = leo.page.waitForEvent('download');
    await pressButton(leo, 'Export GPX');
    const { gpx } = new XMLParser({ ignoreAttributes: false, parseAttributeValue: true }).parse(
      await readFile(await (await download).path()),
    );
    expect(gpx.trk.map(({ name }) => name)).toEqual(['Mira', 'Leo']);
    expect(new Set(gpx.trk[1].trkseg.trkpt.map((point) => point['@_lat']))).toEqual(
      new Set([47.4311, 47.4318, 47.4324, 47.4331]),
    );
  });
});
