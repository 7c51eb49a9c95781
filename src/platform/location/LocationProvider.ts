/** `requestable`: the system prompt may be shown. `blocked`: only the system settings can grant it. */
export type LocationPermission = 'granted' | 'requestable' | 'blocked';

export type PositionError =
  | 'permissionDenied'
  | 'servicesOff'
  | 'timeout'
  | 'playServicesMissing'
  | 'unavailable';

export type PositionResult =
  | {status: 'fix'; latitude: number; longitude: number; accuracyMeters: number}
  | {status: 'error'; error: PositionError};

export interface LocationProvider {
  /** Reads the when-in-use permission without prompting. */
  getPermission(): Promise<LocationPermission>;
  /** Shows the system's when-in-use prompt. Call it only from a tap. */
  requestPermission(): Promise<LocationPermission>;
  /** Gets one fresh fix. System dialogs appear only when `allowDialogs` is true. */
  getPosition(options: {allowDialogs: boolean}): Promise<PositionResult>;
}
