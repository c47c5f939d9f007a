import type { Response } from 'express';

import type { ServerContext } from '../../../context.ts';
import { defineRoute } from '../../../http/define-route.ts';
import { tokenParamsSchema } from '../schemas.ts';
import { buildAndroidAssetLinks, buildAppleAssociation } from './association-files.ts';
import { buildClaimPage, buildJoinPage, buildRefusalPage } from './link-pages.ts';
import { renderLinkPage, type LinkPage } from './render-page.ts';

async function sendPage(
  context: ServerContext,
  response: Response,
  pendingPage: Promise<LinkPage>,
): Promise<void> {
  const page = await pendingPage.catch(buildRefusalPage);
  response
    .status(page.status)
    .set('Cache-Control', 'no-store')
    .send(renderLinkPage(page, context.config));
}

export const linkRoutes = [
  defineRoute({
    operationId: 'getJoinPage',
    summary: 'The page that an invite link shows on a phone without the app',
    method: 'get',
    path: '/join/{token}',
    access: 'public',
    params: tokenParamsSchema,
    rawResponse: { contentType: 'text/html' },
    handle: ({ context, params, response }) =>
      sendPage(context, response, buildJoinPage(context, params.token)),
  }),
  defineRoute({
    operationId: 'getClaimPage',
    summary: 'The page that a claim link shows on a phone without the app',
    method: 'get',
    path: '/claim/{token}',
    access: 'public',
    params: tokenParamsSchema,
    rawResponse: { contentType: 'text/html' },
    handle: ({ context, params, response }) =>
      sendPage(context, response, buildClaimPage(context, params.token)),
  }),
  defineRoute({
    operationId: 'getAppleAssociation',
    summary: 'The file that makes iOS open invite and claim links in the app',
    method: 'get',
    path: '/.well-known/apple-app-site-association',
    access: 'public',
    rawResponse: { contentType: 'application/json' },
    handle: ({ context, response }) => void response.json(buildAppleAssociation(context.config)),
  }),
  defineRoute({
    operationId: 'getAndroidAssetLinks',
    summary: 'The file that makes Android open invite and claim links in the app',
    method: 'get',
    path: '/.well-known/assetlinks.json',
    access: 'public',
    rawResponse: { contentType: 'application/json' },
    handle: ({ context, response }) => void response.json(buildAndroidAssetLinks(context.config)),
  }),
];
