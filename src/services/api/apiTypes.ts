import type {components} from '../../types/api';

/** The request and response bodies in the server's OpenAPI file. */
export type Schemas = components['schemas'];
