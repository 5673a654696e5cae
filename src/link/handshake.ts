import { resolveApiVersion } from '../domain/apiVersion';
import { formatRelease } from '../domain/firmwareRelease';
import type { ControllerIdentity } from '../domain/hardware';
import {
  decodeApiVersion,
  decodeFirmwareVersion,
  decodeName,
  decodeUid,
  decodeVariant,
  ROTORFLIGHT_VARIANT,
} from '../msp/identity';
import type { ReadResult } from '../msp/requests';
import { getReply, readSingly, readWithStatus, tryBatch } from './batchedReads';
import { FIXED_READS } from './fixedReads';
import type { Overrides } from './hardwareCalls';
import { isLinkError, LinkError } from './linkError';
import type { MspClient } from './mspClient';
import { decodeOverrides, OVERRIDE_READS } from './overrideControl';

const VERSION_READS = [FIXED_READS.apiVersion, FIXED_READS.variant, FIXED_READS.firmwareVersion];

async function readVersions(msp: MspClient): Promise<ReadResult[]> {
  try {
    return (await tryBatch(msp, VERSION_READS)) ?? (await readSingly(msp, VERSION_READS));
  } catch (error) {
    // Status 504 means that the board answered and the controller did not.
    if (isLinkError(error, 'timeout') && error.parameters.status === 504) {
      throw new LinkError('controllerSilent', error.message);
    }
    throw error;
  }
}

/** Reads the version first: in another firmware, the other ids can be commands. */
export async function identifyController(
  msp: MspClient,
): Promise<{ identity: ControllerIdentity; overrides: Overrides }> {
  const versionResults = await readVersions(msp);
  const variant = decodeVariant(getReply(versionResults, FIXED_READS.variant));
  if (variant !== ROTORFLIGHT_VARIANT) {
    throw new LinkError('notRotorflight', `Unsupported firmware variant=${variant}`);
  }
  const { major, minor } = decodeApiVersion(getReply(versionResults, FIXED_READS.apiVersion));
  const apiVersion = resolveApiVersion(major, minor);
  if (apiVersion === undefined) {
    throw new LinkError('firmwareTooOld', `MSP API version=${major}.${minor} is below 12.8`);
  }
  msp.apiVersion = apiVersion;

  const { uid, name, firmwareVersion } = FIXED_READS;
  const { results } = await readWithStatus(msp, [uid, name, ...OVERRIDE_READS]);
  return {
    identity: {
      uid: decodeUid(getReply(results, uid)),
      name: decodeName(getReply(results, name)),
      apiVersion,
      firmwareVersion: formatRelease(
        decodeFirmwareVersion(getReply(versionResults, firmwareVersion)),
      ),
    },
    overrides: decodeOverrides(results),
  };
}
