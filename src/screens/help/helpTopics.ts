import type { IconName } from '../../components/Icon';
import type { help } from '../../i18n/en/help';

export type HelpSection = keyof typeof help.sections;

export interface HelpTopic {
  readonly id: keyof typeof help.topics;
  readonly icon: IconName;
  /** True when the points are steps to follow in order. */
  readonly isNumbered?: boolean;
}

export const HELP_TOPICS: Record<HelpSection, readonly HelpTopic[]> = {
  guide: [
    { id: 'connecting', icon: 'bluetooth-connect', isNumbered: true },
    { id: 'hardware', icon: 'chip' },
    { id: 'pairing', icon: 'link-variant', isNumbered: true },
    { id: 'banks', icon: 'layers-triple-outline' },
    { id: 'safety', icon: 'shield-check-outline' },
    { id: 'glossary', icon: 'book-open-page-variant-outline' },
  ],
  troubleshooting: [
    { id: 'notListed', icon: 'bluetooth-off', isNumbered: true },
    { id: 'controllerSilent', icon: 'connection', isNumbered: true },
    { id: 'slow', icon: 'speedometer-slow' },
    { id: 'saveFailed', icon: 'content-save-alert-outline' },
    { id: 'notArming', icon: 'lock-outline', isNumbered: true },
    { id: 'updateFailed', icon: 'update' },
    { id: 'report', icon: 'bug-outline', isNumbered: true },
  ],
};
