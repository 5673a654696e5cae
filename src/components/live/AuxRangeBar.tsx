import type { ComponentProps } from 'react';
import { useAuxPulse } from '../../state/controller/useLiveData';
import { RangeBar } from './RangeBar';

interface AuxRangeBarProps extends Omit<ComponentProps<typeof RangeBar>, 'pulseUs'> {
  /** 0 is AUX 1. */
  readonly auxChannel: number;
}

/** A range bar that follows one AUX channel. The screen must poll `radioInputSource`. */
export function AuxRangeBar({ auxChannel, ...barProps }: AuxRangeBarProps) {
  return <RangeBar {...barProps} pulseUs={useAuxPulse(auxChannel)} />;
}
