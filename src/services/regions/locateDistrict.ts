import {findDistrict} from '../../domain/geocoder';
import type {LocationProvider} from '../../platform/location/LocationProvider';
import type {RegionCheckVerdict} from './RegionCheckOutcome';

interface FoundDistrict {
  status: 'found';
  province: string;
  district: string;
}

/** Takes one fix and resolves to its district's names. The coordinates do not leave this function. */
export async function locateDistrict(
  location: LocationProvider,
  allowDialogs: boolean,
): Promise<FoundDistrict | RegionCheckVerdict> {
  const position = await location.getPosition({allowDialogs});
  if (position.status === 'error') {
    const {error} = position;
    return {status: error === 'permissionDenied' ? 'denied' : error};
  }
  const {latitude, longitude, accuracyMeters} = position;
  const result = findDistrict(latitude, longitude, accuracyMeters);
  return result.status === 'ambiguous' ? {status: 'imprecise'} : result;
}
