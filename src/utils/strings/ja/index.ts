import { appStatus } from './appStatus';
import { charts } from './charts';
import { common } from './common';
import { errors } from './errors';
import { forecast } from './forecast';
import { formats } from './formats';
import { map } from './map';
import { me } from './me';
import { survey } from './survey';

export const ja = { common, formats, errors, appStatus, charts, forecast, map, survey, me };
