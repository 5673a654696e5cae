import { BENCH_KEYS } from '../../domain/bench/holdTarget';
import { useSavedValues } from '../../state/edits/edits';
import { useValuesRefresh } from '../../state/controller/useValuesRefresh';

const BENCH_ADDRESSES = BENCH_KEYS.map((key) => ({ key, bank: null }));

/** Reads the limits and calibration. A hold follows the saved values, never the edits. */
export function useBenchValues() {
  return { refresh: useValuesRefresh(BENCH_ADDRESSES), values: useSavedValues() };
}
