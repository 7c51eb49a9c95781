import type {ColorName} from '../../../theme/palette';

/** Indexed by `HeatMapDay.level`. */
export const heatColors: readonly ColorName[] = [
  'heat0',
  'heat1',
  'heat2',
  'heat3',
  'heat4',
];
