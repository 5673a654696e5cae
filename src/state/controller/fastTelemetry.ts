import { getOperationContext, type OpenModel } from '../openModel';
import { refreshValues } from './refreshValues';

const LINK_SPEED_ADDRESSES = ['crsf_telemetry_link_rate', 'crsf_telemetry_link_ratio'].map(
  (key) => ({ key, bank: null }),
);

/** The receiver writes the speed, stores it and restarts the controller. */
export async function enableFastTelemetry(openModel: OpenModel): Promise<void> {
  await getOperationContext(openModel).link.board.setTelemetrySpeed('fast');
  await refreshValues(openModel, LINK_SPEED_ADDRESSES);
}
