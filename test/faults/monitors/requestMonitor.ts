import { getS16 } from '../../../dev/simulator/bytes';
import { isConfigurationWrite } from '../../../dev/simulator/controller/writeConfiguration';
import { Msp } from '../../../dev/simulator/messageIds';
import type { RequestFault } from '../../../dev/simulator/receiver/faults';
import type { MspCall } from '../../../dev/simulator/receiver/mspCall';
import type { LoggedRequest } from '../../../dev/simulator/receiver/requestHooks';
import type { ControllerExchange } from '../../../dev/simulator/simulatedHelicopter';
import type { Simulator } from '../../../dev/simulator/simulator';
import { Invariant, type ReportViolation } from '../violation';

/** Motors, sticks, port pass-through, resets and profile copies. */
const FORBIDDEN_IDS = [183, 195, 196, 200, 208, 214, 219, 245, 255];
const COMMAND_IDS: number[] = [
  Msp.reboot,
  Msp.dataflashErase,
  Msp.setArmingDisabled,
  Msp.setMixerOverride,
  Msp.setServoOverride,
  Msp.calibrateAccelerometer,
  Msp.selectBank,
  Msp.store,
];
export const TELEMETRY_SPEED_PATH = '/api/fc/telemetry/speed';
const ALLOWED_PATH_PATTERN =
  /^\/api\/(msp|state\.json|banks\.json|cli(\/out|\/leave)?|bleota\/\w+|firmware\/upload|fc\/telemetry\/speed)$/;
const MAX_REQUEST_BYTES = 120;
const MAX_REPLY_BYTES = { crsf: 320, uart: 320, usb: 640 };
/** Three writes on the slowest link, each with a late reply. */
const MAX_STATUS_AGE_MS = 15_000;
const REPLY_PRESERVING_FAULTS = [undefined, 'lateReply', 'dropAfterReply'];

const isCommandId = (id: number) => isConfigurationWrite(id) || COMMAND_IDS.includes(id);

export function isCommand({ msp, method, path }: LoggedRequest): boolean {
  return msp ? isCommandId(msp.id) : method === 'POST' || path === '/api/cli';
}

export function isOverrideStart({ id, payload }: Pick<MspCall, 'id' | 'payload'>): boolean {
  if (id === Msp.setMixerOverride) return getS16(payload, 1) !== 2501;
  return id === Msp.setServoOverride && getS16(payload, 1) !== 2001;
}

function isOverrideRelease(call: MspCall): boolean {
  return (
    (call.id === Msp.setMixerOverride || call.id === Msp.setServoOverride) && !isOverrideStart(call)
  );
}

function isStatusRead({ id, payload }: Pick<MspCall, 'id' | 'payload'>): boolean {
  return id === Msp.status || (id === Msp.batch && payload.includes(Msp.status));
}

/** Judges each request to one board by what the replies on the wire have told the app. */
export class RequestMonitor {
  private toldState: 'armed' | 'disarmed' | 'unknown' = 'unknown';
  private statusTimeMs = 0;
  private latest?: { request: LoggedRequest; fault?: RequestFault; statusSaysArmed?: boolean };

  constructor(
    private readonly simulator: Simulator,
    private readonly reportViolation: ReportViolation,
  ) {}

  checkRequest(request: LoggedRequest, fault: RequestFault | undefined): void {
    this.checkOverlap();
    this.applyLatestReply();
    if (request.requestId === '1') this.toldState = 'unknown';
    this.latest = { request, fault };
    const { path, msp } = request;
    if (!ALLOWED_PATH_PATTERN.test(path)) this.reportForbidden(`path=${path}`);
    if (msp) this.checkCall(msp);

    const needsStatus = msp
      ? isCommandId(msp.id) && !isOverrideRelease(msp)
      : path === TELEMETRY_SPEED_PATH;
    if (needsStatus) {
      const ageMs = request.timeMs - this.statusTimeMs;
      if (this.toldState === 'disarmed' && ageMs <= MAX_STATUS_AGE_MS) return;
      this.reportViolation(
        Invariant.armedLock,
        `Sent ${msp?.id ?? path} with state=${this.toldState}, ageMs=${ageMs}`,
      );
    } else if (path === '/api/cli' && this.toldState === 'armed') {
      this.reportViolation(Invariant.armedLock, `Sent path=${path} with state=armed`);
    }
  }

  checkExchange(exchange: ControllerExchange): void {
    const { latest, simulator } = this;
    const isForwarded = latest?.request.status === null && latest.request.msp?.id === exchange.id;
    if (isForwarded && isStatusRead(exchange)) latest.statusSaysArmed ??= exchange.wasArmed;
    const { length } = exchange.reply;
    if (length > MAX_REPLY_BYTES[simulator.receiver.board.controller.port]) {
      this.reportForbidden(`id=${exchange.id} with replyBytes=${length}`);
    }
  }

  /** Only a late reply can keep the board busy beyond the 14 s that the app waits for it. */
  private checkOverlap(): void {
    const { receiver } = this.simulator;
    const isExcused = this.latest?.fault?.kind === 'lateReply';
    if (receiver.overlapCount > 0 && !isExcused) this.reportForbidden('an overlapping request');
    receiver.overlapCount = 0;
  }

  private checkCall({ id, payload }: MspCall): void {
    const { board, updater } = this.simulator.receiver;
    const ids = id === Msp.batch ? [...payload] : [id];
    const isForbidden = (candidateId: number) =>
      FORBIDDEN_IDS.includes(candidateId) ||
      (id === Msp.batch && (isCommandId(candidateId) || candidateId === Msp.adjustments)) ||
      (candidateId === Msp.adjustments && board.controller.port !== 'usb');
    if (ids.some(isForbidden)) this.reportForbidden(`id=${id} with ids=${ids.join()}`);
    if (payload.length > MAX_REQUEST_BYTES) this.reportForbidden(`payloadBytes=${payload.length}`);
    if (id === Msp.setMixerOverride && payload[0] > 4) this.reportForbidden('a throttle override');
    if (isCommandId(id) && updater.isTransferActive())
      this.reportForbidden(`id=${id} in an update`);
  }

  /** One request is in flight at a time, so the previous one has ended. */
  private applyLatestReply(): void {
    if (!this.latest?.request.msp) return;
    const { request, fault, statusSaysArmed } = this.latest;
    const isDelivered = request.status === 200 && REPLY_PRESERVING_FAULTS.includes(fault?.kind);
    if (!isDelivered) {
      this.toldState = 'unknown';
    } else if (statusSaysArmed !== undefined) {
      this.toldState = statusSaysArmed ? 'armed' : 'disarmed';
      this.statusTimeMs = request.timeMs;
    }
  }

  private reportForbidden(description: string): void {
    this.reportViolation(Invariant.allowedRequests, `Sent ${description}`);
  }
}
