import type {Transform} from 'topojson-specification';

/** `[west, south, east, north]` in degrees. */
export type BoundingBox = [number, number, number, number];

/** One connected area of a district: a mainland part, a ward or an island. */
export interface BoundaryPolygon {
  districtCode: string;
  boundingBox: BoundingBox;
  /** TopoJSON arc references of the outer ring, then of each hole. */
  rings: number[][];
}

/** The format of boundaries.json: a quantized TopoJSON topology with packed arcs. */
export interface BoundaryFile {
  transform: Transform;
  polygons: BoundaryPolygon[];
  /**
   * Each arc's delta-encoded positions as `x,y,x,y,…`. Hermes compiles nested
   * array literals into one allocation instruction per position, whereas a
   * string is stored as it is and parsed only when a lookup needs it.
   */
  arcs: string[];
}
