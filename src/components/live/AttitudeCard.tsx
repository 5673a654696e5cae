import { liveStatusSource } from '../../state/controller/liveData';
import { useLiveData } from '../../state/controller/useLiveData';
import { Card } from '../Card';
import { AttitudeDrawing } from './AttitudeDrawing';
import { LiveNotice } from './LiveNotice';

/** The live attitude. The screen must poll `liveStatusSource`. */
export function AttitudeCard() {
  const { value } = useLiveData(liveStatusSource);
  return (
    <Card>
      <LiveNotice isOnCard source={liveStatusSource} />
      <AttitudeDrawing attitude={value?.attitudeDegrees ?? null} />
    </Card>
  );
}
