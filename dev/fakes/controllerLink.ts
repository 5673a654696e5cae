import type { Clock } from '../../src/domain/clock';
import type { FcLink } from '../../src/link/fcLink';
import { ReceiverLink } from '../../src/link/receiverLink';
import type { MspEndpoint } from '../simulator/mspEndpoint';
import { SimulatedReceiver } from '../simulator/receiver/simulatedReceiver';
import { SimulatedTransport } from '../simulator/simulatedTransport';

/** Returns the real link, not yet connected, to a simulated dongle that has `controller` on USB. */
export function createControllerLink(
  clock: Clock,
  controller: MspEndpoint,
): { link: FcLink; deviceId: string } {
  const receiver = new SimulatedReceiver({ clock, controller, role: 'dongle', port: 'usb' });
  const transport = new SimulatedTransport(clock, [receiver]);
  return { link: new ReceiverLink({ transport, clock }), deviceId: receiver.deviceId };
}
