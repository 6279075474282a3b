import { absences } from './absences';
import { agenda } from './agenda';
import { commissions } from './commissions';
import { common } from './common';
import { conflicts } from './conflicts';
import { crashes } from './crashes';
import { join } from './join';
import { meetings } from './meetings';
import { notifications } from './notifications';
import { polls } from './polls';
import { settings } from './settings';
import { setup } from './setup';

export const fr = {
  absences,
  agenda,
  commissions,
  common,
  conflicts,
  crashes,
  join,
  meetings,
  notifications,
  polls,
  settings,
  setup,
};
