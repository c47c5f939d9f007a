export {
  ApiError,
  createOfflineError,
  createResponseError,
  createTimeoutError,
  hasErrorCode,
  hasErrorStatus,
} from './api-error';
export * from './generated';
export * as requestSchemas from './generated/request-schemas';
export { usePagedQuery } from './paged-query';
export {
  cancelScheduledInvalidations,
  invalidateAllQueries,
  invalidateQueries,
  queryClient,
  scheduleInvalidation,
  TRANSIENT_QUERY_OPTIONS,
  useIsOnline,
} from './query-client';
export { startQueryPersistence } from './query-persistence';
export { getAuthorizationHeaders } from './send-request';
export {
  connectSocket,
  emitToSocket,
  reconnectSocket,
  subscribeToEventUpdates,
  subscribeToSocket,
  suspendSocket,
  useIsSocketConnected,
} from './socket';
