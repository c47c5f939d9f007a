export type CameraAdapters = object;
