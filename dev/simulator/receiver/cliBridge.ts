import { waitForDuration, type Unsubscribe } from '../../../src/domain/clock';
import type { CliSession, MspEndpoint } from '../mspEndpoint';
import { isTransmitterLive, type Board } from './board';
import { createTextResponse, type BoardRequest, type BoardResponse, type Routes } from './messages';
import { ARMED_RESPONSE } from './mspRefusals';
import { getExchangeDurationMs } from './timing';

const MAX_COMMAND_LENGTH = 160;
const FORBIDDEN_COMMAND = /^(save|exit|reboot|msc|dfu\S*|bl\S*)(\s|$)/i;
const OPEN_DURATION_MS = 300;
const IDLE_EXIT_ON_MSP_MS = 10_000;
const IDLE_EXIT_MS = 90_000;

/** The board's bridge to the controller's CLI, which exists only on USB. */
export class CliBridge {
  private session: CliSession | null = null;
  private output = '';
  private lastUseTimeMs = 0;
  private cancelIdleExit: Unsubscribe | null = null;

  constructor(
    private readonly board: Board,
    private readonly endpoint: MspEndpoint | null,
  ) {}

  isOpen(): boolean {
    return this.session !== null;
  }

  createRoutes(): Routes {
    return {
      'GET /api/cli': (request) => this.runCommand(request),
      'POST /api/cli': (request) => this.runCommand(request),
      'GET /api/cli/out': () =>
        this.session
          ? createTextResponse(200, this.output)
          : createTextResponse(409, 'the command line is not open'),
      'POST /api/cli/leave': ({ parameters }) => {
        const refusal = this.findSafetyRefusal();
        if (!refusal) this.closeSession(parameters.save === '1');
        return refusal ?? createTextResponse(200, 'ok');
      },
    };
  }

  /** An MSP request makes the board leave an idle CLI without saving. */
  findMspRefusal(): string | undefined {
    if (!this.session) return undefined;
    const idleMs = this.board.clock.getTimeMs() - this.lastUseTimeMs;
    if (idleMs <= IDLE_EXIT_ON_MSP_MS || isTransmitterLive(this.board)) {
      return 'refused: the command line is open';
    }
    this.closeSession(false);
    return 'refused: the command line had been left open';
  }

  /** Forgets the session, as after a loss of power. */
  discardSession(): void {
    this.cancelIdleExit?.();
    this.session = null;
  }

  private closeSession(shouldSave: boolean): void {
    this.session?.leaveCli(shouldSave);
    this.discardSession();
  }

  private findSafetyRefusal(): BoardResponse | undefined {
    if (this.board.isArmed) return ARMED_RESPONSE;
    if (!isTransmitterLive(this.board) || !this.board.isArmSwitchOn) return undefined;
    return createTextResponse(409, 'The arm switch is on');
  }

  private async runCommand({ parameters }: BoardRequest): Promise<BoardResponse> {
    const { clock, controller } = this.board;
    const command = (parameters.cmd ?? '').trim();
    if (controller.port !== 'usb') return createTextResponse(409, 'needs the USB connection');
    const refusal = this.findSafetyRefusal();
    if (refusal) return refusal;
    if (command.length > MAX_COMMAND_LENGTH || FORBIDDEN_COMMAND.test(command)) {
      return createTextResponse(400, 'command not allowed');
    }

    const openDurationMs = this.session ? 0 : OPEN_DURATION_MS;
    this.session ??= this.endpoint?.openCli?.() ?? null;
    if (!this.session) return createTextResponse(504, 'no prompt');
    this.output = command === '' ? 'CLI open' : await this.session.runCommand(command);
    this.lastUseTimeMs = clock.getTimeMs();
    this.cancelIdleExit?.();
    this.cancelIdleExit = clock.setTimer(() => this.closeSession(false), IDLE_EXIT_MS);
    const response = createTextResponse(200, this.output);
    const printDurationMs = getExchangeDurationMs('usb', command.length, this.output.length);
    await waitForDuration(clock, openDurationMs + printDurationMs);
    return response;
  }
}
