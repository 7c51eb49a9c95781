import {districts} from '../../../src/domain/catalog';
import {
  decodePolygon,
  findCandidatePolygons,
} from '../../../src/domain/geocoder/polygons';

const BOUNDARY_FILE = '../../../src/domain/geocoder/boundaries.json';

const listAllPolygons = () => findCandidatePolygons([-180, -90, 180, 90]);

it('has polygons for exactly the districts of the catalog', () => {
  const codes = listAllPolygons().map(({districtCode}) => districtCode);
  expect(new Set(codes)).toEqual(new Set(districts.map(({code}) => code)));
});

it('decodes every polygon inside its bounding box', () => {
  const overflowingPolygons = listAllPolygons().filter(polygon => {
    const [west, south, east, north] = polygon.boundingBox;
    return !decodePolygon(polygon)
      .coordinates.flat()
      .every(([x, y]) => x >= west && x <= east && y >= south && y <= north);
  });
  expect(overflowingPolygons).toEqual([]);
});

it('loads the boundary file at the first lookup, not at import', () => {
  const loadFile = jest.fn(() => ({polygons: []}));
  jest.resetModules();
  jest.doMock(BOUNDARY_FILE, loadFile);

  const {findDistrict} = jest.requireActual('../../../src/domain/geocoder');
  expect(loadFile).not.toHaveBeenCalled();

  findDistrict(37.5, 127, 10);
  expect(loadFile).toHaveBeenCalledTimes(1);

  jest.dontMock(BOUNDARY_FILE);
  jest.resetModules();
});
