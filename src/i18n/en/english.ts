import { armingFlags } from './armingFlags';
import { appSettings } from './appSettings';
import { backups } from './backups';
import { bench, drawings } from './bench';
import { common } from './common';
import { compare } from './compare';
import { connect } from './connect';
import { controls } from './controls';
import { demo } from './demo';
import { errors } from './errors';
import { blackBox } from './blackBox';
import { traces } from './traces';
import { vibration } from './vibration';
import { failure } from './failure';
import { firmware } from './firmware';
import { flightCompare, flightTune } from './flightCompare';
import { flights } from './flights';
import { front } from './front';
import { help } from './help';
import { history } from './history';
import { home } from './home';
import { radio } from './radio';
import { adjustments } from './adjustments';
import { battery } from './battery';
import { filters } from './filters';
import { governor } from './governor';
import { liveStatus } from './liveStatus';
import { motor } from './motor';
import { orientation } from './orientation';
import { otherPage } from './otherPage';
import { ports } from './ports';
import { receiver } from './receiver';
import { rescuePage } from './rescuePage';
import { switches } from './switches';
import { telemetry } from './telemetry';
import { prepare } from './prepare';
import { restore } from './restore';
import { safetyWarnings } from './safetyWarnings';
import { search } from './search';
import { servos, travel } from './servos';
import { session } from './session';
import { settingOptions } from './settings/settingOptions';
import { settings } from './settings/settings';
import { settingWords } from './settings/settingWords';
import { setupCheck } from './setupCheck';
import { groupTitles, pageTitles } from './settings/titles';
import { copyBank } from './copyBank';
import { ratesPage } from './ratesPage';
import { saveFlow } from './saveFlow';
import { settingsPage } from './settingsPage';
import { wizard } from './wizard';
import { stickResponse } from './stickResponse';
import { symptoms } from './symptoms';
import { tuning } from './tuning';

export const english = {
  bench,
  drawings,
  setupCheck,
  servos,
  travel,
  common,
  connect,
  controls,
  demo,
  errors,
  failure,
  firmware,
  help,
  appSettings,
  flights,
  blackBox,
  vibration,
  traces,
  stickResponse,
  flightCompare,
  flightTune,
  front,
  home,
  safetyWarnings,
  search,
  session,
  settings,
  settingOptions,
  settingWords,
  pageTitles,
  groupTitles,
  copyBank,
  ratesPage,
  saveFlow,
  settingsPage,
  backups,
  compare,
  history,
  restore,
  prepare,
  governor,
  rescuePage,
  filters,
  motor,
  battery,
  otherPage,
  radio,
  armingFlags,
  adjustments,
  liveStatus,
  orientation,
  ports,
  receiver,
  switches,
  telemetry,
  wizard,
  symptoms,
  tuning,
} as const;
