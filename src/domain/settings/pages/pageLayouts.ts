import type { PageId } from '../settingDef';
import type { GroupLayout } from './groupLayout';
import { ADJUSTMENTS_GROUPS, FILTERS_GROUPS, GOVERNOR_GROUPS, RESCUE_GROUPS } from './flightPages';
import { MOTOR_GROUPS, ORIENTATION_GROUPS, SERVOS_GROUPS, TRAVEL_GROUPS } from './mechanicsPages';
import { PORTS_GROUPS, RECEIVER_GROUPS, SWITCHES_GROUPS, TELEMETRY_GROUPS } from './radioPages';
import { BATTERY_GROUPS, BLACKBOX_GROUPS, OTHER_GROUPS } from './systemPages';
import { PIDS_GROUPS, RATES_GROUPS } from './tuningPages';

const GROUPS_BY_PAGE = {
  rates: RATES_GROUPS,
  pids: PIDS_GROUPS,
  governor: GOVERNOR_GROUPS,
  rescue: RESCUE_GROUPS,
  filters: FILTERS_GROUPS,
  adjustments: ADJUSTMENTS_GROUPS,
  servos: SERVOS_GROUPS,
  travel: TRAVEL_GROUPS,
  motor: MOTOR_GROUPS,
  orientation: ORIENTATION_GROUPS,
  switches: SWITCHES_GROUPS,
  telemetry: TELEMETRY_GROUPS,
  ports: PORTS_GROUPS,
  receiver: RECEIVER_GROUPS,
  battery: BATTERY_GROUPS,
  blackbox: BLACKBOX_GROUPS,
  other: OTHER_GROUPS,
} satisfies Record<PageId, readonly GroupLayout[]>;

export type GroupId = (typeof GROUPS_BY_PAGE)[PageId][number]['id'];

/** Every page, in the order of how often pilots use it. */
export const PAGE_IDS = Object.keys(GROUPS_BY_PAGE) as readonly PageId[];

/** Returns the groups of a page across all API versions, with table rows as key patterns. */
export function getPageLayout(pageId: PageId): readonly GroupLayout<GroupId>[] {
  return GROUPS_BY_PAGE[pageId];
}
