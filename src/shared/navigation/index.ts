export { navigationRef } from './navigation-ref';
export type { PageProps, RootStackParamList, TabParamList } from './param-lists';
