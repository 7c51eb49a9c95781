import {assignDistricts} from '../../../scripts/boundaries/assignDistricts';

function createSquare(west, south, size = 0.02) {
  const [east, north] = [west + size, south + size];
  return [
    [
      [west, south],
      [east, south],
      [east, north],
      [west, north],
      [west, south],
    ],
  ];
}

function listCodes(code, name, coordinates = [createSquare(127, 37)]) {
  return assignDistricts({
    type: 'Feature',
    geometry: {type: 'MultiPolygon', coordinates},
    properties: {sig_cd: code, sig_kor_nm: name},
  }).map(({districtCode}) => districtCode);
}

it('keeps a code that is in the catalog', () => {
  expect(listCodes('11215', '광진구')).toEqual(['11215']);
});

it('assigns a general ward to its city', () => {
  expect(listCodes('41117', '영통구')).toEqual(['41110']);
});

it('matches a district of the merged provinces by name', () => {
  expect(listCodes('29140', '서구')).toEqual(['12240']);
});

it('separates the islands of the former Incheon Jung-gu from its mainland', () => {
  const polygons = [createSquare(126.45, 37.45), createSquare(126.6, 37.45)];
  expect(listCodes('28110', '중구', polygons)).toEqual(['28155', '28125']);
});

it('cuts the former Incheon Seo-gu along the Ara waterway', () => {
  const polygons = [createSquare(126.65, 37.56)];
  expect(listCodes('28260', '서구', polygons)).toEqual(['28290', '28275']);
});

it('names a source code that maps to no district', () => {
  expect(() => listCodes('99999', '없는구')).toThrow('sig_cd 99999');
});
