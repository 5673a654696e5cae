import { common } from './common';
import { connect } from './connect';
import { controls } from './controls';
import { demo } from './demo';
import { errors } from './errors';
import { front } from './front';
import { home } from './home';
import { safetyWarnings } from './safetyWarnings';
import { search } from './search';
import { session } from './session';
import { settingOptions } from './settings/settingOptions';
import { settings } from './settings/settings';
import { settingWords } from './settings/settingWords';
import { groupTitles, pageTitles } from './settings/titles';

export const english = {
  common,
  connect,
  controls,
  demo,
  errors,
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
} as const;
