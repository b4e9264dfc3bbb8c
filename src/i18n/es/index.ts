import {account} from './account';
import {appointments} from './appointments';
import {auth} from './auth';
import {branches} from './branches';
import {checkout} from './checkout';
import {common} from './common';
import {errors} from './errors';
import {guide} from './guide';
import {images} from './images';
import {invoices} from './invoices';
import {notifications} from './notifications';
import {results} from './results';
import {sharing} from './sharing';
import {studies} from './studies';
import {values} from './values';

export const es = {
  account,
  appointments,
  auth,
  branches,
  checkout,
  common,
  errors,
  guide,
  images,
  invoices,
  notifications,
  results,
  sharing,
  studies,
  values,
};
