import { randomUUID } from 'node:crypto';

import { create as createAxios } from 'axios';

import { buildEventInput } from './event-input';

/** A client for arranging and inspecting server state. Its calls resolve to the response body. */
function createApiClient(token) {
  const client = createAxios({
    baseURL: process.env.TEST_API_URL,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });
  client.interceptors.response.use(
    (response) => response.data,
    ({ config, response, message }) => {
      throw new Error(
        `${config.method} ${config.url}: ${message} ${JSON.stringify(response?.data)}`,
      );
    },
  );
  return client;
}

const anonymousApi = createApiClient(undefined);

export async function getSignInCode(address) {
  const { code } = await anonymousApi.get('/dev/codes', { params: { address } });
  return code;
}

export async function listPushes(user) {
  const { items } = await anonymousApi.get('/dev/pushes', { params: { userId: user.id } });
  return items;
}

/** Signs up a new user. Without `displayName`, the profile stays incomplete. */
export async function createTestUser(displayName) {
  const contact = { channel: 'email', address: `${randomUUID()}@example.com` };
  await anonymousApi.post('/auth/request-code', contact);
  const code = await getSignInCode(contact.address);
  const { token, user } = await anonymousApi.post('/auth/verify', { ...contact, code });

  const api = createApiClient(token);
  const profile = displayName ? await api.put('/me', { displayName }) : user;
  return { ...profile, token, api };
}

export async function joinTestEvent(event, organiser, user) {
  const invite = await organiser.api.post(`/events/${event.id}/invites`, { id: randomUUID() });
  await user.api.post(`/invites/${invite.token}/accept`);
}

/** Creates a free road trip in progress, which Mira organises and `memberNames` have joined. */
export async function createTestEvent({ memberNames = ['Jonas'], ...overrides } = {}) {
  const organiser = await createTestUser('Mira');
  const event = await organiser.api.post('/events', buildEventInput(overrides));

  const members = [];
  for (const memberName of memberNames) {
    const member = await createTestUser(memberName);
    await joinTestEvent(event, organiser, member);
    members.push(member);
  }
  return { event, organiser, members };
}
