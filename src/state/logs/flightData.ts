import { once } from 'es-toolkit';
import { useCallback } from 'react';
import { countBytes } from '../../domain/blackbox/byteRanges';
import type { Axis, Flight } from '../../domain/blackbox/flight';
import { LogError } from '../../domain/blackbox/logError';
import { analyzeAllAxes, type AxisResponse } from '../../domain/blackbox/response/stickResponse';
import type { StoredLog } from '../../domain/blackbox/storedLog';
import { createTimeSlicer } from '../../domain/timeSlicer';
import { type FlightSummary, summarizeFlight } from '../../domain/blackbox/traces/flightSummary';
import { buildTraces, type Traces } from '../../domain/blackbox/traces/traces';
import {
  analyzeVibration,
  decodeStoredLog,
  type VibrationAnalysis,
} from '../../operations/logs/analyzeLog';
import { useStoredData } from '../useStoredData';
import { defineModelState, type OpenModel } from '../openModel';
import { useOpenModel } from '../useWorkspace';
import { findLog, useLogState } from './logStore';

/** A decoded five-minute flight takes about 12 MB. Two allow a comparison. */
const MAX_CACHED_FLIGHT_COUNT = 2;
/** During a download, the charts are computed again each time the log has grown by this factor. */
const REFRESH_GROWTH_RATIO = 1.1;

/** The analyses of one state of a log's download. Each is computed once, on first use. */
export interface FlightData {
  readonly log: StoredLog;
  loadFlight(): Promise<Flight>;
  loadVibration(): Promise<VibrationAnalysis>;
  loadTraces(): Promise<Traces>;
  loadSummary(): Promise<FlightSummary>;
  loadResponses(): Promise<Record<Axis, AxisResponse>>;
}

const getFlightCache = defineModelState(() => new Map<string, FlightData>());

function createFlightData(openModel: OpenModel, log: StoredLog): FlightData {
  const { clock } = openModel;
  const loadFlight = once(() => decodeStoredLog(openModel, log));
  return {
    log,
    loadFlight,
    loadVibration: once(async () => analyzeVibration(openModel, log, await loadFlight())),
    loadTraces: once(async () => buildTraces(await loadFlight(), createTimeSlicer(clock))),
    loadSummary: once(async () => summarizeFlight(await loadFlight(), createTimeSlicer(clock))),
    loadResponses: once(async () => analyzeAllAxes(await loadFlight(), createTimeSlicer(clock))),
  };
}

export function getFlightData(openModel: OpenModel, logId: string): FlightData {
  const log = findLog(openModel, logId);
  if (!log) throw new LogError('logNotFound', `No log with logId=${logId}`);

  const cache = getFlightCache(openModel);
  const cached = cache.get(logId);
  const isCurrent =
    cached && countBytes(cached.log.downloadedRanges) === countBytes(log.downloadedRanges);
  const data = isCurrent ? cached : createFlightData(openModel, log);
  // A Map keeps its insertion order, so the first key is the least recently used.
  cache.delete(logId);
  cache.set(logId, data);
  for (const key of [...cache.keys()].slice(0, -MAX_CACHED_FLIGHT_COUNT)) cache.delete(key);
  return data;
}

function useAnalysisRevision(log: StoredLog): string {
  const byteCount = countBytes(log.downloadedRanges);
  const stage = useLogState(({ download }) =>
    download?.logId === log.id ? download.progress?.stage : undefined,
  );
  if (stage === undefined) return String(byteCount);
  return `${stage} ${Math.floor(Math.log(byteCount) / Math.log(REFRESH_GROWTH_RATIO))}`;
}

/**
 * Runs `analyze` on the log, and again as its download proceeds. The last result stays meanwhile,
 * so key the component by the log's id. `analyze` must be a stable function.
 */
export function useFlightData<Result>(
  log: StoredLog,
  analyze: (data: FlightData) => Promise<Result>,
) {
  const openModel = useOpenModel();
  const logId = log.id;
  const loadResult = useCallback(async () => {
    try {
      return await analyze(getFlightData(openModel, logId));
    } catch (error) {
      getFlightCache(openModel).delete(logId);
      throw error;
    }
  }, [openModel, logId, analyze]);
  return useStoredData(loadResult, useAnalysisRevision(log));
}
