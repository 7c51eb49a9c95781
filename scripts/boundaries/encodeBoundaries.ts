import type {GeometryCollection, Position} from 'geojson';
import ceil from 'lodash-es/ceil';
import floor from 'lodash-es/floor';
import {feature} from 'topojson-client';
import {topology} from 'topojson-server';
import type * as TopoJSON from 'topojson-specification';
import type {
  BoundaryFile,
  BoundingBox,
} from '../../src/domain/geocoder/BoundaryFile';
import type {DistrictPolygon} from './assignDistricts';

/** Grid steps per axis; about 6 m a step over the extent of South Korea. */
const QUANTIZATION_STEP_COUNT = 100_000;

const BOUNDING_BOX_DECIMAL_COUNT = 3;

/** Rounds outwards, so that the box still contains every position. */
function computeBoundingBox(positions: Position[]): BoundingBox {
  const longitudes = positions.map(position => position[0]!);
  const latitudes = positions.map(position => position[1]!);
  return [
    floor(Math.min(...longitudes), BOUNDING_BOX_DECIMAL_COUNT),
    floor(Math.min(...latitudes), BOUNDING_BOX_DECIMAL_COUNT),
    ceil(Math.max(...longitudes), BOUNDING_BOX_DECIMAL_COUNT),
    ceil(Math.max(...latitudes), BOUNDING_BOX_DECIMAL_COUNT),
  ];
}

/** Builds a topology, in which neighbours share one copy of their border, and packs its arcs. */
export function encodeBoundaries(polygons: DistrictPolygon[]): BoundaryFile {
  const collection: GeometryCollection = {
    type: 'GeometryCollection',
    geometries: polygons.map(({rings}) => ({
      type: 'Polygon',
      coordinates: rings,
    })),
  };
  const quantized = topology({collection}, QUANTIZATION_STEP_COUNT);
  const {geometries} = quantized.objects
    .collection as TopoJSON.GeometryCollection;

  return {
    transform: quantized.transform!,
    polygons: polygons.map(({districtCode}, index) => {
      const geometry = geometries[index] as TopoJSON.Polygon;
      // The box is taken after quantization, which moves positions.
      const {coordinates} = feature(quantized, geometry).geometry;
      return {
        districtCode,
        boundingBox: computeBoundingBox(coordinates.flat()),
        rings: geometry.arcs,
      };
    }),
    arcs: quantized.arcs.map(arc => arc.flat().join(',')),
  };
}
