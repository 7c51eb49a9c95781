export * from './calendar';
export * from './heatMap';
export type {History, Period} from './history';
export * from './timeline';
export * from './totals';
