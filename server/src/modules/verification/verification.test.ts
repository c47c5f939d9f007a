import { describe, expect, it } from 'vitest';

import { trackStoredObjects } from '../../../test/support/media.ts';
import { countConcurrentStatuses } from '../../../test/support/sign-in.ts';
import { buildEventInput } from '../../../test/support/test-event.ts';
import { startTestServer, waitForJobs } from '../../../test/support/test-server.ts';
import { connectTestSocket } from '../../../test/support/test-socket.ts';
import { createTestUser } from '../../../test/support/test-user.ts';
import {
  buildVerificationInput,
  submitTestVerification,
} from '../../../test/support/verification.ts';
import { verificationRequests } from '../../db/tables/verification.ts';

const APPROVAL = { status: 'verified' };
const REJECTION = { status: 'rejected', rejectionReason: 'The photo is blurred.' };

const server = await startTestServer();
const staff = await createTestUser(server, { isStaff: true });

async function createPendingRequest(userOverrides) {
  const user = await createTestUser(server, userOverrides);
  return { user, request: await submitTestVerification(user) };
}

function sendDecision(request, decision, decider = staff) {
  return decider.api.post(`/staff/verification-requests/${request.id}/decision`).send(decision);
}

describe('a request', () => {
  it('makes the user pending', async () => {
    const { user } = await createPendingRequest();

    const { body } = await user.api.get('/me/verification');

    expect(body).toMatchObject({ status: 'pending', latestRequest: { legalName: 'Mira Sharma' } });
  });

  it('can be replayed', async () => {
    const { user, request } = await createPendingRequest();

    const response = await user.api.post('/me/verification').send(request);

    expect(response).toMatchObject({ status: 200, body: { latestRequest: { id: request.id } } });
  });

  it.each(['pending', 'verified'])('is refused while the user is %s', async (verification) => {
    const user = await createTestUser(server, { verification });
    const input = await buildVerificationInput(user);

    const response = await user.api.post('/me/verification').send(input);

    expect(response).toMatchObject({
      status: 409,
      body: { code: 'verification_already_requested' },
    });
  });

  it("is refused with another user's document", async () => {
    const input = await buildVerificationInput(await createTestUser(server));
    const user = await createTestUser(server);

    const response = await user.api.post('/me/verification').send(input);

    expect(response).toMatchObject({ status: 422, body: { code: 'media_not_uploaded' } });
  });

  it('can be sent again after a rejection', async () => {
    const { user, request } = await createPendingRequest();
    await sendDecision(request, REJECTION);
    const input = await buildVerificationInput(user);

    const { body } = await user.api.post('/me/verification').send(input);

    expect(body).toMatchObject({
      status: 'pending',
      latestRequest: { id: input.id, rejectionReason: null },
    });
  });

  it('is listed for staff in pages, oldest first', async () => {
    await server.context.db.delete(verificationRequests);
    const first = await createPendingRequest();
    const second = await createPendingRequest();

    const { body: firstPage } = await staff.api.get('/staff/verification-requests?limit=1');
    const { body: secondPage } = await staff.api.get(
      `/staff/verification-requests?cursor=${firstPage.nextCursor}`,
    );

    expect([...firstPage.items, ...secondPage.items]).toMatchObject([
      first.request,
      second.request,
    ]);
  });
});

describe('a decision', () => {
  it('lets an approved user publish a paid event', async () => {
    const { user, request } = await createPendingRequest();

    await sendDecision(request, APPROVAL).expect(204);

    const { body } = await user.api
      .post('/events')
      .send(buildEventInput({ isPaid: true, priceMinor: 4000 }));
    expect(body.status).toBe('published');
  });

  it('shows the reason of a rejection to the user', async () => {
    const { user, request } = await createPendingRequest();

    await sendDecision(request, REJECTION).expect(204);

    const { body } = await user.api.get('/me/verification');
    expect(body).toMatchObject({
      status: 'rejected',
      latestRequest: { rejectionReason: 'The photo is blurred.' },
    });
  });

  it('needs a reason to reject', async () => {
    const { request } = await createPendingRequest();

    const response = await sendDecision(request, { status: 'rejected', rejectionReason: ' ' });

    expect(response.status).toBe(422);
  });

  it('reaches the user by socket and push', async () => {
    const { user, request } = await createPendingRequest();
    const { waitForPayload } = await connectTestSocket(server, user);

    await sendDecision(request, APPROVAL);

    await Promise.all([waitForPayload('account:update'), waitForJobs(server)]);
    expect(server.pushGateway.listPushes(user.id)).toMatchObject([{ title: "You're verified" }]);
  });

  it.each([
    { isStaff: true, code: 'own_verification_request' },
    { isStaff: false, code: 'staff_required' },
  ])("is refused with $code for the caller's own request", async ({ isStaff, code }) => {
    const { user, request } = await createPendingRequest({ isStaff });

    expect(await sendDecision(request, APPROVAL, user)).toMatchObject({
      status: 403,
      body: { code },
    });
  });

  it('is made once among concurrent requests', async () => {
    const { request } = await createPendingRequest();

    const counts = await countConcurrentStatuses(2, (index) =>
      sendDecision(request, [APPROVAL, REJECTION][index]),
    );

    expect(counts).toEqual({ 204: 1, 409: 1 });
  });
});

describe('the ID document', () => {
  it('is readable by staff only', async () => {
    const { user, request } = await createPendingRequest();
    const readers = [staff, user, await createTestUser(server)];

    const responses = await Promise.all(
      readers.map(({ api }) => api.get(`/media/${request.documentKey}`)),
    );

    expect(responses.map(({ status }) => status)).toEqual([200, 404, 404]);
  });

  it.each([APPROVAL, REJECTION])('is deleted when the request is $status', async (decision) => {
    const listObjectSizes = trackStoredObjects(server);
    const { request } = await createPendingRequest();

    await sendDecision(request, decision).expect(204);

    await waitForJobs(server);
    expect(listObjectSizes()).toEqual([]);
  });
});
