export type CallAdapters = object;
