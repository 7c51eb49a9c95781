import {auth} from './auth';
import {book} from './book';
import {common} from './common';
import {errors} from './errors';
import {recordForm} from './recordForm';
import {records} from './records';
import {regions} from './regions';
import {settings} from './settings';
import {stats} from './stats';
import {sync} from './sync';
import {unlock} from './unlock';

export const en = {
  auth,
  book,
  common,
  errors,
  recordForm,
  records,
  regions,
  settings,
  stats,
  sync,
  unlock,
};
