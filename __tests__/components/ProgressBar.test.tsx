import {countFilledSegments} from '../../src/components/ProgressBar';

it('fills no segment without progress', () => {
  expect(countFilledSegments(0, 500, 10)).toBe(0);
});

it('fills one segment for the smallest progress', () => {
  expect(countFilledSegments(1, 500, 10)).toBe(1);
});

it('leaves the last segment empty just below the target', () => {
  expect(countFilledSegments(499, 500, 10)).toBe(9);
});

it('fills every segment at the target', () => {
  expect(countFilledSegments(500, 500, 10)).toBe(10);
});
