import type { NavigationProp } from '@react-navigation/native';
import type { IconName } from '../../components/Icon';
import type { ApiVersion } from '../../domain/apiVersion';
import type { PageId } from '../../domain/settings/settingDef';
import { i18n } from '../../i18n/i18n';
import { getPageTitle } from '../../i18n/settingText';
import type { RootRoutes } from '../../navigation/routes';
import { useWizardSummary } from '../wizard/useWizardSummary';
import { useBackupSummary } from './useBackupSummary';
import { useBlackBoxSummary, useTracesSummary } from './useFlightSummaries';
import { useFirmwareSummary } from './useFirmwareSummary';
import { usePageSummary } from './usePageSummary';
import { useTuningSummary } from './useTuningSummary';

export interface HomeTile {
  readonly id: string;
  readonly icon: IconName;
  /**
   * - `model`: hidden without a flight controller; opens in Review too.
   * - `connectedModel`: the same, but greyed in Review.
   * - `board`: shown for every role; hidden in Review.
   */
  readonly requirement: 'model' | 'connectedModel' | 'board';
  /** Takes a row of its own, above the other tiles of its section. */
  readonly isFeatured?: boolean;
  readonly minimumApiVersion?: ApiVersion;
  /** The settings page whose unsaved edits mark the tile. */
  readonly pageId?: PageId;
  readonly getTitle: () => string;
  /** Other words that find the tile in Search. */
  readonly getKeywords?: () => string;
  /** A hook, called only while `requirement` is met. */
  readonly useSummary: () => string;
  readonly openScreen: (navigation: Pick<NavigationProp<RootRoutes>, 'navigate'>) => void;
}

interface HomeSection {
  readonly id: 'tune' | 'flights' | 'setUp' | 'radio' | 'manage' | 'board';
  /** For titles that are too long for half the width. */
  readonly isSingleColumn?: boolean;
  readonly tiles: readonly HomeTile[];
}

function definePageTile(pageId: PageId, icon: IconName): HomeTile {
  return {
    id: `page.${pageId}`,
    icon,
    requirement: 'model',
    pageId,
    getTitle: () => getPageTitle(pageId),
    useSummary: () => usePageSummary(pageId),
    openScreen: (navigation) => navigation.navigate('SettingsPage', { pageId }),
  };
}

/** The jobs of the flying field come first, then those of the bench. */
export const HOME_SECTIONS: readonly HomeSection[] = [
  {
    id: 'tune',
    tiles: [
      {
        id: 'tuning',
        icon: 'stethoscope',
        requirement: 'model',
        isFeatured: true,
        getTitle: () => i18n.t('tuning.title'),
        getKeywords: () => i18n.t('tuning.keywords'),
        useSummary: useTuningSummary,
        openScreen: (navigation) => navigation.navigate('Tuning'),
      },
      definePageTile('rates', 'chart-bell-curve-cumulative'),
      definePageTile('pids', 'tune-vertical'),
      definePageTile('governor', 'speedometer'),
      definePageTile('rescue', 'lifebuoy'),
      definePageTile('filters', 'filter-outline'),
      { ...definePageTile('adjustments', 'knob'), minimumApiVersion: '12.9' },
    ],
  },
  {
    id: 'flights',
    tiles: [
      {
        id: 'blackBox',
        icon: 'waveform',
        requirement: 'model',
        getTitle: () => i18n.t('blackBox.title'),
        getKeywords: () => i18n.t('blackBox.keywords'),
        useSummary: useBlackBoxSummary,
        openScreen: (navigation) => navigation.navigate('BlackBox'),
      },
      {
        id: 'traces',
        icon: 'chart-line-variant',
        requirement: 'model',
        getTitle: () => i18n.t('traces.title'),
        getKeywords: () => i18n.t('traces.keywords'),
        useSummary: useTracesSummary,
        openScreen: (navigation) => navigation.navigate('Traces'),
      },
      {
        id: 'liveStatus',
        icon: 'pulse',
        requirement: 'connectedModel',
        getTitle: () => i18n.t('liveStatus.title'),
        useSummary: () => i18n.t('liveStatus.tile'),
        openScreen: (navigation) => navigation.navigate('LiveStatus'),
      },
      definePageTile('blackbox', 'record-circle-outline'),
    ],
  },
  {
    id: 'setUp',
    tiles: [
      {
        id: 'wizard',
        icon: 'auto-fix',
        requirement: 'connectedModel',
        getTitle: () => i18n.t('wizard.title'),
        useSummary: useWizardSummary,
        openScreen: (navigation) => navigation.navigate('Wizard'),
      },
      {
        id: 'benchHold',
        icon: 'hand-back-right-outline',
        requirement: 'connectedModel',
        getTitle: () => i18n.t('bench.title'),
        useSummary: () => i18n.t('bench.tileSummary'),
        openScreen: (navigation) => navigation.navigate('BenchHold'),
      },
      definePageTile('servos', 'axis-arrow'),
      definePageTile('travel', 'angle-acute'),
      definePageTile('motor', 'engine-outline'),
      definePageTile('battery', 'battery-high'),
      {
        ...definePageTile('orientation', 'rotate-3d-variant'),
        getTitle: () => i18n.t('home.tileTitles.orientation'),
      },
      definePageTile('other', 'dots-horizontal-circle-outline'),
    ],
  },
  {
    id: 'radio',
    tiles: [
      definePageTile('receiver', 'antenna'),
      definePageTile('switches', 'toggle-switch-outline'),
      definePageTile('telemetry', 'broadcast'),
      definePageTile('ports', 'serial-port'),
    ],
  },
  {
    id: 'manage',
    tiles: [
      {
        id: 'backups',
        icon: 'content-save-outline',
        requirement: 'model',
        getTitle: () => i18n.t('backups.title'),
        useSummary: useBackupSummary,
        openScreen: (navigation) => navigation.navigate('Backups'),
      },
      {
        id: 'compare',
        icon: 'compare-horizontal',
        requirement: 'model',
        getTitle: () => i18n.t('compare.title'),
        useSummary: () => i18n.t('compare.tile'),
        openScreen: (navigation) => navigation.navigate('Compare'),
      },
    ],
  },
  {
    id: 'board',
    isSingleColumn: true,
    tiles: [
      {
        id: 'channelMonitor',
        icon: 'gamepad-variant-outline',
        requirement: 'board',
        getTitle: () => i18n.t('liveStatus.monitor.title'),
        useSummary: () => i18n.t('liveStatus.monitor.tile'),
        openScreen: (navigation) => navigation.navigate('ChannelMonitor'),
      },
      {
        id: 'firmware',
        icon: 'update',
        requirement: 'board',
        getTitle: () => i18n.t('firmware.title'),
        useSummary: useFirmwareSummary,
        openScreen: (navigation) => navigation.navigate('FirmwareUpdate'),
      },
    ],
  },
];
