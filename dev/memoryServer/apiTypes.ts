import type {components} from '../../src/types/api';

export type Schemas = components['schemas'];
