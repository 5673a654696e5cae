import type { FlightData } from '../../state/logs/flightData';

export async function loadFlightAnalysis(data: FlightData) {
  return {
    spectrum: (await data.loadVibration()).spectra[0],
    summary: await data.loadSummary(),
    responses: await data.loadResponses(),
  };
}

export type FlightAnalysis = Awaited<ReturnType<typeof loadFlightAnalysis>>;
