import type {
  LocationPermission,
  LocationProvider,
  PositionError,
  PositionResult,
} from '../../src/platform/location/LocationProvider';
import {FakePermission} from './FakePermission';
import {type Coordinates, locationPresets} from './locationPresets';

export class FakeLocationProvider
  extends FakePermission<LocationPermission>
  implements LocationProvider
{
  coordinates: Coordinates = locationPresets.gyeongbokgung;
  accuracyMeters = 15;
  /** While set, `getPosition` gives this error instead of a fix. */
  error: PositionError | null = null;
  /** The options of every `getPosition` call. */
  readonly positionRequests: {allowDialogs: boolean}[] = [];

  constructor(onChange?: () => void) {
    super('requestable', 'granted', onChange);
  }

  async getPosition(options: {allowDialogs: boolean}): Promise<PositionResult> {
    this.positionRequests.push(options);
    this.onChange?.();
    const error =
      this.permission === 'granted' ? this.error : 'permissionDenied';
    if (error) {
      return {status: 'error', error};
    }
    const {latitude, longitude} = this.coordinates;
    return {
      status: 'fix',
      latitude,
      longitude,
      accuracyMeters: this.accuracyMeters,
    };
  }
}
