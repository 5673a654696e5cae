import { HoldButtons } from '../../components/hold/HoldButtons';
import { HoldStatus } from '../../components/hold/HoldStatus';
import { Row, Stack } from '../../components/Stack';
import type { HoldTarget } from '../../domain/bench/holdTarget';
import { DemoGauge } from './DemoBench';

export function HoldControls({ target }: { readonly target: HoldTarget }) {
  return (
    <Stack>
      <Row isWrapping>
        <HoldButtons target={target} />
      </Row>
      <HoldStatus shownTarget={target} />
      <DemoGauge part={target.kind === 'servo' ? target.servoNumber : target.kind} />
    </Stack>
  );
}
