export type ViewCaptureAdapters = object;
