export type MapAdapters = object;
