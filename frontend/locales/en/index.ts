import account from './account.json';
import auth from './auth.json';
import build from './build.json';
import common from './common.json';
import devices from './devices.json';
import editor from './editor.json';
import exportText from './export.json';
import history from './history.json';
import home from './home.json';
import library from './library.json';
import plan from './plan.json';
import pro from './pro.json';
import ride from './ride.json';
import summary from './summary.json';
import sync from './sync.json';
import uploads from './uploads.json';

export const en = {
  account,
  auth,
  build,
  common,
  devices,
  editor,
  export: exportText,
  history,
  home,
  library,
  plan,
  pro,
  ride,
  summary,
  sync,
  uploads,
};
