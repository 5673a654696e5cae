import { bytesToHex } from '@noble/hashes/utils.js';

import { waitForDuration } from '../../../src/domain/clock';
import { EMPTY_BYTES, encode16 } from '../bytes';
import { Msp } from '../messageIds';
import { getReplyPayload, type MspReply } from '../mspEndpoint';
import type { BankGuard } from './bankGuard';
import { isFirmwareBefore, isTransmitterLive, type Board } from './board';
import type { CliBridge } from './cliBridge';
import { hasLinkSpeed, isTelemetryUsable } from './controllerClient';
import type { FirmwareUpdater } from './firmwareUpdater';
import { createTextResponse, type BoardRequest, type BoardResponse } from './messages';
import { parseMspCall, type MspCall } from './mspCall';
import {
  ARMED_RESPONSE,
  CONTROLLER_TIMEOUT_RESPONSE,
  findIdRefusal,
  findPayloadRefusal,
  findWireRefusal,
  IDS_THAT_NEED_A_STATUS,
} from './mspRefusals';

const REBOOT_REPEAT_DELAY_MS = 100;
const BANK_GUARD_PATCH_NUMBER = 932;

export interface MspRouteContext {
  readonly board: Board;
  readonly bankGuard: BankGuard;
  readonly cli: CliBridge;
  readonly updater: FirmwareUpdater;
}

function createPayloadResponse(payload: Uint8Array): BoardResponse {
  return createTextResponse(200, bytesToHex(payload).toUpperCase());
}

function createReplyResponse(id: number, reply: MspReply): BoardResponse {
  if (reply === 'silence') return CONTROLLER_TIMEOUT_RESPONSE;
  if (reply === 'error') return createTextResponse(502, `flight controller rejected fn ${id}`);
  return createPayloadResponse(reply);
}

/** An armed receiver still reports the channels, from its own radio. */
function createArmedResponse(board: Board, request: BoardRequest): BoardResponse {
  const isChannelRead = Number(request.parameters.fn) === Msp.channels && isTransmitterLive(board);
  const channels = isChannelRead ? board.getTransmitterChannels() : null;
  if (!channels) return ARMED_RESPONSE;
  return createPayloadResponse(Uint8Array.from(channels.flatMap(encode16)));
}

async function findControllerRefusal(
  { controller, role }: Board,
  { id }: MspCall,
): Promise<BoardResponse | undefined> {
  await controller.probeIfSilent();
  if (!controller.isDetected()) return createTextResponse(503, 'No flight controller is answering');
  const needsStatus = role === 'dongle' && IDS_THAT_NEED_A_STATUS.has(id);
  if (!needsStatus || (await controller.readStatusInBackground())) return undefined;
  return createTextResponse(409, 'Flight controller state unknown');
}

/** A receiver stores no empty telemetry settings. Returns false if it cannot repair them. */
async function repairTelemetry({ controller }: Board): Promise<boolean> {
  const telemetryConfig = getReplyPayload(await controller.sendRequest(Msp.telemetryConfig));
  if (!telemetryConfig || isTelemetryUsable(telemetryConfig)) return true;
  if (!controller.usableTelemetryConfig) return false;
  await controller.sendRequest(Msp.setTelemetryConfig, controller.usableTelemetryConfig);
  return true;
}

async function forwardCall({ clock, controller }: Board, call: MspCall): Promise<MspReply> {
  if (call.id === Msp.reboot) {
    await controller.sendInBackground(Msp.reboot);
    await waitForDuration(clock, REBOOT_REPEAT_DELAY_MS);
    await controller.sendInBackground(Msp.reboot);
    return EMPTY_BYTES;
  }
  const payload = call.payload.slice();
  if (call.id === Msp.setTelemetryConfig && hasLinkSpeed(controller.telemetryConfig)) {
    payload.set(controller.telemetryConfig.subarray(8, 12), 8);
  }
  return controller.sendRequest(call.id, payload);
}

/** Returns the controller's reply, or the board's refusal. */
async function runCall(
  { board, bankGuard }: MspRouteContext,
  call: MspCall,
): Promise<{ reply: MspReply } | { refusal: BoardResponse }> {
  const guardReason = await bankGuard.prepareCall(call);
  if (guardReason) return { refusal: createTextResponse(503, `not written: ${guardReason}`) };
  const payloadRefusal = findPayloadRefusal(call);
  if (payloadRefusal) return { refusal: createTextResponse(409, payloadRefusal) };
  if (call.id === Msp.store && board.role === 'receiver' && !(await repairTelemetry(board))) {
    return { refusal: createTextResponse(409, 'not saved: the telemetry setup is empty') };
  }
  return { reply: await forwardCall(board, call) };
}

/** `GET /api/msp`. The refusals are checked in the order of the board's firmware. */
export async function handleMspRequest(
  context: MspRouteContext,
  request: BoardRequest,
): Promise<BoardResponse> {
  const { board, bankGuard, cli, updater } = context;
  if (board.isArmed) return createArmedResponse(board, request);
  if (updater.isTransferActive()) return createTextResponse(503, 'busy: an update is running');
  const parsedCall = parseMspCall(request);
  if (typeof parsedCall === 'string') return createTextResponse(400, parsedCall);
  const call = isFirmwareBefore(board, BANK_GUARD_PATCH_NUMBER)
    ? { ...parsedCall, isGuarded: false, home: undefined }
    : parsedCall;

  const refusalText =
    findWireRefusal(call, board.controller.port) ?? cli.findMspRefusal() ?? findIdRefusal(call);
  if (refusalText) return createTextResponse(409, refusalText);
  const controllerRefusal = await findControllerRefusal(board, call);
  if (controllerRefusal) return controllerRefusal;

  const result = await runCall(context, call);
  await bankGuard.finishCall(call, 'reply' in result ? getReplyPayload(result.reply) : undefined);
  return 'reply' in result ? createReplyResponse(call.id, result.reply) : result.refusal;
}
