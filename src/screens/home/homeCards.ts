import type { ComponentType } from 'react';
import { UnfinishedRestoreCard } from '../../components/backup/UnfinishedRestoreCard';
import { OverrideBanner } from '../../components/hold/OverrideBanner';
import { PreparedCard } from '../prepare/PreparedCard';
import { ReviewCards } from '../prepare/ReviewCards';
import { SetupCheckCard } from '../setupCheck/SetupCheckCard';
import { FollowUpCard } from '../tuning/FollowUp';
import { NoControllerCard } from './NoControllerCard';

interface HomeCard {
  readonly id: string;
  /** `model` cards show only with an open model; `board` cards only without one. */
  readonly requirement: 'model' | 'board';
  /** Renders null when it has nothing to say. */
  readonly Card: ComponentType;
}

/** The cards between the header and the tiles, from top to bottom. */
export const HOME_CARDS: readonly HomeCard[] = [
  { id: 'override', requirement: 'model', Card: OverrideBanner },
  { id: 'unfinishedRestore', requirement: 'model', Card: UnfinishedRestoreCard },
  { id: 'review', requirement: 'model', Card: ReviewCards },
  { id: 'prepared', requirement: 'model', Card: PreparedCard },
  { id: 'followUp', requirement: 'model', Card: FollowUpCard },
  { id: 'setupCheck', requirement: 'model', Card: SetupCheckCard },
  { id: 'noController', requirement: 'board', Card: NoControllerCard },
];
