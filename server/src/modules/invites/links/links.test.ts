import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { createTestEvent } from '../../../../test/support/test-event.ts';
import { startTestServer } from '../../../../test/support/test-server.ts';
import { createAnonymousClient } from '../../../../test/support/test-user.ts';
import { buildAndroidAssetLinks, buildAppleAssociation } from './association-files.ts';

const FINGERPRINT = Array(32).fill('AB').join(':');
const server = await startTestServer({
  environment: {
    APPLE_TEAM_ID: 'ABCDE12345',
    ANDROID_CERT_FINGERPRINTS: FINGERPRINT,
    APP_STORE_URL: 'https://store.example/wayfolk',
  },
});
const client = createAnonymousClient(server);

async function createInvitePath(eventOverrides) {
  const { event, organiser } = await createTestEvent(server, { memberCount: 0, ...eventOverrides });
  const { body } = await organiser.api
    .post(`/events/${event.id}/invites`)
    .send({ id: randomUUID() });
  return new URL(body.url).pathname;
}

describe('the landing page', () => {
  it("shows the price, and the dates in the event's time zone", async () => {
    const path = await createInvitePath({
      startAt: '2090-05-01T20:00:00Z',
      endAt: '2090-05-01T22:00:00Z',
      timezone: 'Asia/Tokyo',
      isPaid: true,
      priceMinor: 5000,
      currency: 'JPY',
    });

    const { text } = await client
      .get(path)
      .expect(200)
      .expect('Content-Type', /text\/html/);

    expect(text).toContain('2 May 2090');
    expect(text).toContain('¥5,000 per person');
  });

  it('links to the app and to the configured store', async () => {
    const path = await createInvitePath();

    const { text } = await client.get(path).expect(200);

    const links = [...text.matchAll(/href="(.*?)"/g)].map((match) => match[1]);
    expect(links).toEqual([`wayfolk:/${path}`, 'https://store.example/wayfolk']);
  });

  it('keeps markup in the title and the origin as text', async () => {
    const label = '"><b>Rock & roll';
    const path = await createInvitePath({ title: label, origin: { label, lat: 0, lng: 0 } });

    const { text } = await client.get(path).expect(200);

    expect(text).toContain('<h1>&quot;&gt;&lt;b&gt;Rock &amp; roll</h1>');
    expect(text).not.toContain('<b>');
  });

  it('shows "Invite expired" and not the event after its end', async () => {
    const path = await createInvitePath({
      startAt: '2020-01-01T00:00:00Z',
      endAt: '2020-01-02T00:00:00Z',
    });

    const { text } = await client.get(path).expect(410);

    expect(text).toContain('<h1>Invite expired</h1>');
    expect(text).not.toContain('Alps road trip');
  });

  it('names the guest of a claim link', async () => {
    const { event, organiser } = await createTestEvent(server, { memberCount: 0 });
    const guest = { id: randomUUID(), displayName: 'Oma' };
    await organiser.api.post(`/events/${event.id}/guests`).send(guest).expect(204);
    const { body } = await organiser.api.get(`/events/${event.id}/guests/${guest.id}/claim-link`);

    const { text } = await client.get(new URL(body.url).pathname).expect(200);

    expect(text).toContain('You were added as Oma.');
  });
});

describe('the association files', () => {
  it('names the iOS app and its paths', async () => {
    const { body } = await client.get('/.well-known/apple-app-site-association').expect(200);

    expect(body.applinks.details).toEqual([
      { appIDs: ['ABCDE12345.app.wayfolk'], components: [{ '/': '/join/*' }, { '/': '/claim/*' }] },
    ]);
  });

  it('names the Android package and its certificate', async () => {
    const { body } = await client.get('/.well-known/assetlinks.json').expect(200);

    expect(body).toMatchObject([
      { target: { package_name: 'app.wayfolk', sha256_cert_fingerprints: [FINGERPRINT] } },
    ]);
  });

  it('names no app without the settings', () => {
    expect(buildAppleAssociation({})).toEqual({ applinks: { details: [] } });
    expect(buildAndroidAssetLinks({})).toEqual([]);
  });
});
