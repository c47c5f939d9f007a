export { deferLink, useDeferredPath, useOpenDeferredLink } from './deferred-link';
export { useDiscardGuard } from './discard-guard';
export { navigationRef } from './navigation-ref';
export type { PageProps, RootStackParamList, TabParamList } from './param-lists';
