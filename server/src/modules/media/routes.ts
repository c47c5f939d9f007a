import type { Request } from 'express';

import { defineRoute, type Route } from '../../http/define-route.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { userSchema } from '../users/index.ts';
import { replaceAvatar } from './avatar.ts';
import {
  avatarInputSchema,
  mediaParamsSchema,
  mediaRefSchema,
  uploadInputSchema,
  uploadSchema,
} from './schemas.ts';
import { sendMedia } from './send-media.ts';
import { createUpload, requireReadableMedia } from './service.ts';
import { storeUploadContent } from './upload-content.ts';

const UPLOAD_IDLE_TIMEOUT_MS = 120_000;
const LINGERING_CLOSE_TIMEOUT_MS = 5_000;

/**
 * Closing a socket that has unread data resets it, and the client can lose the response. The rest
 * of the body is therefore read and dropped, for at most LINGERING_CLOSE_TIMEOUT_MS.
 */
function discardUnreadBody(request: Request): void {
  request.resume();
  if (!request.complete) setTimeout(() => request.destroy(), LINGERING_CLOSE_TIMEOUT_MS).unref();
}

export const mediaRoutes: Route[] = [
  defineRoute({
    operationId: 'createUpload',
    summary: 'Start an upload',
    method: 'post',
    path: '/media/uploads',
    access: 'session',
    body: uploadInputSchema,
    response: uploadSchema,
    handle: ({ context, caller, body }) => createUpload(context, caller.userId, body),
  }),
  defineRoute({
    operationId: 'putUploadContent',
    summary: 'Send the content of an upload',
    method: 'put',
    path: '/media/uploads/{id}',
    access: 'session',
    params: idParamsSchema,
    rawBody: { contentType: 'application/octet-stream' },
    response: mediaRefSchema,
    async handle({ context, caller, params, request }) {
      request.setTimeout(UPLOAD_IDLE_TIMEOUT_MS);
      const content = {
        stream: request,
        declaredBytes: Number(request.get('Content-Length') ?? 0),
      };
      try {
        return await storeUploadContent(context, caller.userId, params.id, content);
      } finally {
        discardUnreadBody(request);
      }
    },
  }),
  defineRoute({
    operationId: 'downloadMedia',
    summary: 'Download a file, or the part of it that the Range header selects',
    method: 'get',
    path: '/media/{key}',
    access: 'session',
    params: mediaParamsSchema,
    rawResponse: { contentType: 'application/octet-stream' },
    rateLimitBucket: 'media',
    async handle({ context, caller, params, request, response }) {
      const media = await requireReadableMedia(context, caller, params.key);
      await sendMedia(context.adapters.mediaStore, media, request, response);
    },
  }),
  defineRoute({
    operationId: 'setAvatar',
    summary: "Make a completed upload the caller's avatar",
    method: 'put',
    path: '/me/avatar',
    access: 'session',
    body: avatarInputSchema,
    response: userSchema,
    handle: ({ context, caller, body }) => replaceAvatar(context, caller.userId, body.mediaKey),
  }),
  defineRoute({
    operationId: 'removeAvatar',
    summary: "Remove the caller's avatar",
    method: 'delete',
    path: '/me/avatar',
    access: 'session',
    response: userSchema,
    handle: ({ context, caller }) => replaceAvatar(context, caller.userId, null),
  }),
];
