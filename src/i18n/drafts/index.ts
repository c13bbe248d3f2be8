// English messages that are not translated yet. They are merged over every locale.
import core from './core.json';
import swing from './swing.json';
import platform from './platform.json';
import chart from './chart.json';
import log from './log.json';
import readiness from './readiness.json';
import setup from './setup.json';
import zones from './zones.json';
import watchui from './watchui.json';
import backup from './backup.json';

export const DRAFTS = [core, swing, platform, chart, log, readiness, setup, zones, watchui, backup];
export type DraftMessages = typeof core &
  typeof swing &
  typeof platform &
  typeof chart &
  typeof log &
  typeof readiness &
  typeof setup &
  typeof zones &
  typeof watchui &
  typeof backup;
