import { DemoGauge } from '../../components/hold/DemoGauge';
import { HoldButtons } from '../../components/hold/HoldButtons';
import { HoldStatus } from '../../components/hold/HoldStatus';
import { Row, Stack } from '../../components/Stack';
import type { HoldTarget } from '../../domain/bench/holdTarget';
import { useWizard } from './useWizard';

/** A hold that started during a save would show the old setting and then jump to the new one. */
export function HoldControls({ target }: { readonly target: HoldTarget }) {
  const { isBusy } = useWizard();
  return (
    <Stack>
      <Row isWrapping>
        <HoldButtons target={target} isHoldDisabled={isBusy} />
      </Row>
      <Row isWrapping justify="space-evenly">
        <HoldStatus shownTarget={target} />
        <DemoGauge part={target.kind === 'servo' ? target.servoNumber : target.kind} />
      </Row>
    </Stack>
  );
}
