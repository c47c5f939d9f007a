import { defineRoute } from '../../http/define-route.ts';
import { accountExportSchema } from './schemas.ts';
import { deleteAccount, exportAccount } from './service.ts';

export const accountRoutes = [
  defineRoute({
    operationId: 'exportAccount',
    summary: "Export the caller's data",
    method: 'get',
    path: '/me/export',
    access: 'session',
    response: accountExportSchema,
    handle: ({ context, caller }) => exportAccount(context, caller.userId),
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
