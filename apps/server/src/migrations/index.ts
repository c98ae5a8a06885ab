import type { Migrations } from '../platform/db/migrate';
import { accounts } from './0001-accounts';
import { platform } from './0002-platform';
import { machines } from './0003-machines';
import { watching } from './0004-watching';
import { switching } from './0005-switching';
import { warranty } from './0006-warranty';
import { sites } from './0007-sites';
import { holds } from './0008-holds';
import { delivery } from './0009-delivery';
import { alerts } from './0010-alerts';
import { history } from './0011-history';
import { protection } from './0012-protection';

export const migrations: Migrations = {
  '0001-accounts': accounts,
  '0002-platform': platform,
  '0003-machines': machines,
  '0004-watching': watching,
  '0005-switching': switching,
  '0006-warranty': warranty,
  '0007-sites': sites,
  '0008-holds': holds,
  '0009-delivery': delivery,
  '0010-alerts': alerts,
  '0011-history': history,
  '0012-protection': protection,
};
