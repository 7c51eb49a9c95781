import type {Feature, MultiPolygon, Polygon, Position} from 'geojson';
import {difference, intersection, type Geom} from 'polyclip-ts';
import districts from '../../catalog/districts.json';

/** A source feature: a district or a city's general ward, in WGS 84. */
export type SourceFeature = Feature<
  Polygon | MultiPolygon,
  {sig_cd: string; sig_kor_nm: string}
>;

export interface DistrictPolygon {
  districtCode: string;
  rings: Position[][];
}

const FORMER_INCHEON_JUNG_GU = '28110';
const FORMER_INCHEON_DONG_GU = '28140';
const FORMER_INCHEON_SEO_GU = '28260';
const JEMULPO_GU = '28125';
const YEONGJONG_GU = '28155';
const SEOHAE_GU = '28275';
const GEOMDAN_GU = '28290';

/** Gwangju (29) and South Jeolla (46) merged into the province with prefix 12. */
const FORMER_PROVINCE_PREFIXES = ['29', '46'];
const MERGED_PROVINCE_PREFIX = '12';

/** The former Jung-gu's mainland lies east of this meridian, its islands west. */
const YEONGJONG_STRAIT_LONGITUDE = 126.588;

/** The Ara waterway from west to east, extended past both ends of the former Seo-gu and closed to the north. */
const NORTH_OF_ARA_WATERWAY: Geom = [
  [
    [126.5, 37.558],
    [126.602, 37.558],
    [126.617, 37.565],
    [126.639, 37.571],
    [126.665, 37.572],
    [126.684, 37.571],
    [126.701, 37.572],
    [126.8, 37.572],
    [126.8, 37.7],
    [126.5, 37.7],
    [126.5, 37.558],
  ],
];

function findCurrentCode({
  sig_cd: sourceCode,
  sig_kor_nm: sourceName,
}: SourceFeature['properties']): string | undefined {
  if (sourceCode === FORMER_INCHEON_DONG_GU) {
    return JEMULPO_GU;
  }
  if (FORMER_PROVINCE_PREFIXES.includes(sourceCode.slice(0, 2))) {
    return districts.find(
      ({code, district}) =>
        code.startsWith(MERGED_PROVINCE_PREFIX) && district === sourceName,
    )?.code;
  }
  // A general ward shares its first four digits with its city.
  const cityCode = `${sourceCode.slice(0, 4)}0`;
  return [sourceCode, cityCode].find(candidate =>
    districts.some(({code}) => code === candidate),
  );
}

function labelPolygons(
  districtCode: string,
  polygons: Position[][][],
): DistrictPolygon[] {
  return polygons.map(rings => ({districtCode, rings}));
}

function isEastOfStrait(rings: Position[][]): boolean {
  return rings
    .flat()
    .every(([longitude = 0]) => longitude > YEONGJONG_STRAIT_LONGITUDE);
}

/** Splits a source feature into polygons and assigns each to a district of the catalog. */
export function assignDistricts({
  geometry,
  properties,
}: SourceFeature): DistrictPolygon[] {
  const polygons =
    geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates;

  if (properties.sig_cd === FORMER_INCHEON_JUNG_GU) {
    return polygons.map(rings => ({
      districtCode: isEastOfStrait(rings) ? JEMULPO_GU : YEONGJONG_GU,
      rings,
    }));
  }
  if (properties.sig_cd === FORMER_INCHEON_SEO_GU) {
    const area = polygons as Geom;
    return [
      ...labelPolygons(GEOMDAN_GU, intersection(area, NORTH_OF_ARA_WATERWAY)),
      ...labelPolygons(SEOHAE_GU, difference(area, NORTH_OF_ARA_WATERWAY)),
    ];
  }

  const districtCode = findCurrentCode(properties);
  if (!districtCode) {
    throw new Error(
      `sig_cd ${properties.sig_cd} (${properties.sig_kor_nm}) maps to no district in catalog/districts.json.`,
    );
  }
  return labelPolygons(districtCode, polygons);
}
