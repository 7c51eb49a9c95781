import {renderGrid} from '../../../scripts/sprites/raster';

it('scales each pixel to a square without blending', () => {
  const image = renderGrid(['r.'], {r: '#f0544f'}, 2);

  const expectedRow = 'f0544fff'.repeat(2) + '00000000'.repeat(2);
  expect(image.data.toString('hex')).toBe(expectedRow.repeat(2));
});
