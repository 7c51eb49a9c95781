import {booleanPointInPolygon} from '@turf/boolean-point-in-polygon';
import CheapRuler from 'cheap-ruler';
import {findDistrictByCode} from '../catalog';
import type {BoundaryPolygon} from './BoundaryFile';
import {decodePolygon, findCandidatePolygons} from './polygons';

/** Piers, beaches and reclaimed land lie beyond the mapped coastline. */
const COASTAL_TOLERANCE_METERS = 1000;

/** A fix at least this accurate counts even when it is next to a border. */
const PRECISE_ACCURACY_METERS = 100;

export type DistrictResult =
  | {status: 'found'; province: string; district: string}
  | {status: 'ambiguous'}
  | {status: 'outside'};

type Position = [longitude: number, latitude: number];

function createRuler([, latitude]: Position): CheapRuler {
  return new CheapRuler(latitude, 'meters');
}

function findPolygonsNear(
  position: Position,
  radiusMeters: number,
): BoundaryPolygon[] {
  return findCandidatePolygons(
    createRuler(position).bufferPoint(position, radiusMeters),
  );
}

function measureDistanceToBorder(
  position: Position,
  polygon: BoundaryPolygon,
): number {
  const ruler = createRuler(position);
  const rings = decodePolygon(polygon).coordinates as Position[][];
  return Math.min(
    ...rings.map(ring =>
      ruler.distance(position, ruler.pointOnLine(ring, position).point),
    ),
  );
}

function findContainingPolygon(
  position: Position,
): BoundaryPolygon | undefined {
  return findPolygonsNear(position, 0).find(polygon =>
    booleanPointInPolygon(position, decodePolygon(polygon)),
  );
}

function findCoastalPolygon(position: Position): BoundaryPolygon | undefined {
  let nearestPolygon: BoundaryPolygon | undefined;
  let nearestDistance = COASTAL_TOLERANCE_METERS;
  for (const polygon of findPolygonsNear(position, COASTAL_TOLERANCE_METERS)) {
    const distance = measureDistanceToBorder(position, polygon);
    if (distance <= nearestDistance) {
      nearestPolygon = polygon;
      nearestDistance = distance;
    }
  }
  return nearestPolygon;
}

/** Tests whether the circle enters any district except `ownDistrictCode`. */
function reachesOtherDistrict(
  center: Position,
  radiusMeters: number,
  ownDistrictCode: string | undefined,
): boolean {
  return findPolygonsNear(center, radiusMeters).some(
    polygon =>
      polygon.districtCode !== ownDistrictCode &&
      measureDistanceToBorder(center, polygon) <= radiusMeters,
  );
}

/**
 * Resolves a position fix to a district, on the device. This is the last
 * function to see coordinates: it neither stores nor logs them.
 *
 * The result is `outside` for a `latitude` or `longitude` that is not a valid
 * coordinate, and `ambiguous` for a negative or non-finite `accuracyMeters`,
 * because iOS reports a negative accuracy for a fix that is not valid.
 */
export function findDistrict(
  latitude: number,
  longitude: number,
  accuracyMeters: number,
): DistrictResult {
  const isValidPosition =
    Math.abs(latitude) <= 90 && Math.abs(longitude) <= 180;
  if (!isValidPosition) {
    return {status: 'outside'};
  }
  if (!Number.isFinite(accuracyMeters) || accuracyMeters < 0) {
    return {status: 'ambiguous'};
  }

  const position: Position = [longitude, latitude];
  const polygon =
    findContainingPolygon(position) ?? findCoastalPolygon(position);
  if (
    accuracyMeters > PRECISE_ACCURACY_METERS &&
    reachesOtherDistrict(position, accuracyMeters, polygon?.districtCode)
  ) {
    return {status: 'ambiguous'};
  }
  if (!polygon) {
    return {status: 'outside'};
  }
  const {province, district} = findDistrictByCode(polygon.districtCode)!;
  return {status: 'found', province, district};
}
