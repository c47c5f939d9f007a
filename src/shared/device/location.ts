export interface DevicePosition {
  lat: number;
  lng: number;
  accuracyM: number;
  altitudeM: number | null;
  /** In metres per second. */
  speed: number | null;
  timestampMs: number;
}

/**
 * - `servicesOff`: permitted, but location is switched off for the whole phone.
 * - `foreground`: "While using the app".
 * - `background`: "Always" on iOS, "Allow all the time" on Android.
 */
export type LocationAccess = 'denied' | 'servicesOff' | 'foreground' | 'background';

export interface LocationRequest {
  intervalMs: number;
  /** `rest` only detects movement, and `sos` only keeps the app running until an SOS is sent. */
  activity: 'walk' | 'drive' | 'rest' | 'sos';
}

export type PositionHandler = (positions: DevicePosition[]) => Promise<void>;

export interface LocationProvider {
  getAccess(): Promise<LocationAccess>;
  /** Shows the system prompt, unless it has been answered. */
  requestForegroundAccess(): Promise<LocationAccess>;
  /** Needs foreground access. Android 11 and later open a settings page. */
  requestBackgroundAccess(): Promise<LocationAccess>;
  /** Resolves to null without access, or without a fix within 15 s. */
  getCurrentPosition(): Promise<DevicePosition | null>;
  /** The system's cached position, of any age. Resolves to null without access. */
  getLastKnownPosition(): Promise<DevicePosition | null>;
  /** Sets the receiver of updates. Call it at module scope: updates can start the process. */
  setPositionHandler(handler: PositionHandler): void;
  /** Starts or changes the updates. Resolves to false if the system refuses `request`. */
  startUpdates(request: LocationRequest): Promise<boolean>;
  stopUpdates(): Promise<void>;
  /** From 0 to 1, or null if unknown. */
  getBatteryLevel(): Promise<number | null>;
}

export interface LocationAdapters {
  location: LocationProvider;
}
