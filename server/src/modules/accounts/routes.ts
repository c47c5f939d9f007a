import { defineRoute } from '../../http/define-route.ts';
import { deleteAccount } from './delete-account.ts';
import { sendAccountExport } from './export-account.ts';
import { accountExportSchema } from './schemas.ts';

export const accountRoutes = [
  defineRoute({
    operationId: 'exportAccount',
    summary: "Export the caller's data",
    method: 'get',
    path: '/me/export',
    access: 'session',
    rawResponse: { contentType: 'application/json', schema: accountExportSchema },
    handle: ({ context, caller, response }) => sendAccountExport(context, caller.userId, response),
  }),
  defineRoute({
    operationId: 'deleteAccount',
    summary: "Erase the caller's personal data, and keep an anonymous member in the ledgers",
    method: 'delete',
    path: '/me',
    access: 'session',
    handle: ({ context, caller }) => deleteAccount(context, caller.userId),
  }),
];
