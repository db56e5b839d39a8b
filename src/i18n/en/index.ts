import common from './common';
import competition from './competition';
import document from './document';
import groups from './groups';
import history from './history';
import invalid from './invalid';
import paywall from './paywall';
import pools from './pools';
import profile from './profile';
import session from './session';
import settings from './settings';
import sharing from './sharing';
import storage from './storage';
import students from './students';
import swim from './swim';
import timer from './timer';
import undo from './undo';

export default {
  common,
  competition,
  document,
  groups,
  history,
  invalid,
  paywall,
  pools,
  profile,
  session,
  settings,
  sharing,
  storage,
  students,
  swim,
  timer,
  undo,
};
