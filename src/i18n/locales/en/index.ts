import backup from './backup.json';
import common from './common.json';
import containers from './containers.json';
import count from './count.json';
import currencies from './currencies.json';
import history from './history.json';
import insights from './insights.json';
import lock from './lock.json';
import recovery from './recovery.json';
import settings from './settings.json';
import sync from './sync.json';

export const en = {
  backup,
  common,
  containers,
  count,
  currencies,
  history,
  insights,
  lock,
  recovery,
  settings,
  sync,
  errors: {
    ...backup.errors,
    ...common.errors,
    ...count.errors,
    ...lock.errors,
    ...recovery.errors,
    ...sync.errors,
  },
};
