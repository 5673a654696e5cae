import type { Axis } from '../blackbox/flight';
import type { AxisResponse } from '../blackbox/response/stickResponse';
import type { SymptomReport } from './tuningTrial';

/** Returns the symptom that a pilot would feel with this reading; null if there is none. */
export function findResponseSymptom(
  reading: AxisResponse['reading'],
  axis: Axis,
): Omit<SymptomReport, 'bank'> | null {
  switch (reading) {
    case 'overshoots':
      return axis === 'yaw'
        ? { symptomId: 'tailWags', answers: {} }
        : { symptomId: 'flipBouncesBack', answers: { cyclicAxis: axis } };
    case 'slow':
      return { symptomId: 'lacksBite', answers: { axis } };
    case 'loose':
      return { symptomId: 'vague', answers: { axis } };
    case 'good':
    case 'tooLittleData':
      return null;
  }
}
