import type { ServerContext } from '../../context.ts';
import { runTransaction } from '../../db/transaction.ts';
import {
  ConflictError,
  ForbiddenError,
  IdConflictError,
  NotFoundError,
} from '../../http/errors.ts';
import { buildPage, decodeCursor, type Page, type PageQuery } from '../../http/pagination.ts';
import { attachMedia, deleteMedia } from '../media/index.ts';
import { createPushService } from '../notifications/index.ts';
import { getAvatarUrl, getUser, lockUser, setVerificationStatus } from '../users/index.ts';
import {
  findLatestRequest,
  findRequest,
  insertRequest,
  saveDecision,
  selectPendingRequests,
} from './repository.ts';
import {
  requestCursorSchema,
  type Decision,
  type PendingRequest,
  type Verification,
  type VerificationInput,
} from './schemas.ts';

const DECISION_PUSHES = {
  verified: { title: "You're verified", body: 'You can now publish paid events.' },
  rejected: { title: "We couldn't verify you", body: 'See why, and send your details again.' },
};

export async function getVerification(
  context: ServerContext,
  userId: string,
): Promise<Verification> {
  const { verification } = await getUser(context, userId);
  return { status: verification, latestRequest: await findLatestRequest(context.db, userId) };
}

export function submitVerification(
  context: ServerContext,
  userId: string,
  input: VerificationInput,
): Promise<Verification> {
  return runTransaction(context, async (context) => {
    const { verification } = await lockUser(context, userId);
    const storedRequest = await findRequest(context.db, input.id);
    if (storedRequest?.userId === userId) return getVerification(context, userId);
    if (storedRequest) throw new IdConflictError(input.id);
    if (verification === 'pending' || verification === 'verified') {
      throw new ConflictError('verification_already_requested', `verification is ${verification}`);
    }

    await attachMedia(context, { key: input.documentKey, ownerId: userId, purpose: 'idDocument' });
    await insertRequest(context.db, userId, input);
    await setVerificationStatus(context, userId, 'pending');
    return getVerification(context, userId);
  });
}

export async function listPendingVerifications(
  context: ServerContext,
  { limit, cursor }: PageQuery,
): Promise<Page<PendingRequest>> {
  const rows = await selectPendingRequests(
    context.db,
    limit + 1,
    decodeCursor(cursor, requestCursorSchema),
  );
  const items = rows.map((row) => ({ ...row, avatarUrl: getAvatarUrl(row.avatarKey) }));
  return buildPage(items, limit, ({ createdAt, id }) => ({ createdAt, id }));
}

export async function decideVerification(
  context: ServerContext,
  staffId: string,
  requestId: string,
  decision: Decision,
): Promise<void> {
  const request = await findRequest(context.db, requestId);
  if (!request) throw new NotFoundError('verification_request', requestId);
  const { userId, documentKey } = request;
  if (userId === staffId) {
    throw new ForbiddenError('own_verification_request', 'the caller submitted this request');
  }

  await runTransaction(context, async (context) => {
    await lockUser(context, userId);
    if (!(await saveDecision(context.db, requestId, staffId, decision))) {
      throw new ConflictError(
        'verification_already_decided',
        `request ${requestId} is not pending`,
      );
    }
    await setVerificationStatus(context, userId, decision.status);
    await deleteMedia(context, [documentKey]);

    const { title, body } = DECISION_PUSHES[decision.status];
    await createPushService(context).send([userId], title, body, {
      type: 'verification',
      path: '/verification',
    });
  });
}
