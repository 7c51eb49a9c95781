import type {Polygon} from 'geojson';
import chunk from 'lodash-es/chunk';
import memoize from 'lodash-es/memoize';
import {feature} from 'topojson-client';
import type {Arc} from 'topojson-specification';
import type {BoundaryFile, BoundaryPolygon, BoundingBox} from './BoundaryFile';

function loadBoundaryFile(): BoundaryFile {
  // An import would evaluate the file at launch.
  return require('./boundaries.json');
}

/** Returns the polygons whose bounding box intersects `searchBox`, without decoding any. */
export function findCandidatePolygons(
  searchBox: BoundingBox,
): BoundaryPolygon[] {
  const [west, south, east, north] = searchBox;
  return loadBoundaryFile().polygons.filter(
    ({boundingBox}) =>
      boundingBox[0] <= east &&
      boundingBox[1] <= north &&
      boundingBox[2] >= west &&
      boundingBox[3] >= south,
  );
}

/** Converts `polygon` to GeoJSON, unpacking only the arcs that it references. */
export const decodePolygon = memoize((polygon: BoundaryPolygon): Polygon => {
  const {transform, arcs: packedArcs} = loadBoundaryFile();
  const arcs: Arc[] = [];
  for (const reference of polygon.rings.flat()) {
    // TopoJSON references a reversed arc by the ones' complement of its index.
    const arcIndex = reference < 0 ? ~reference : reference;
    arcs[arcIndex] = chunk(JSON.parse(`[${packedArcs[arcIndex]}]`), 2);
  }
  return feature(
    {type: 'Topology', objects: {}, transform, arcs},
    {type: 'Polygon', arcs: polygon.rings},
  ).geometry;
});
