import { resolveSuggestion } from './filterSuggestion';

const KEY = 'gyro_rpm_notch_preset';

function createVerdict(newValue: number) {
  return { kind: 'raisePreset', changes: [{ key: KEY, oldValue: 1, newValue }] };
}

function createStored(state: string) {
  return { logId: 'log', verdict: createVerdict(2), state, historyEntryId: 'entry' };
}

test('an applied suggestion outlasts the change of verdict that it causes', () => {
  const stored = createStored('applied');

  expect(resolveSuggestion('log', { kind: 'settingsChanged' }, stored, { [KEY]: 2 })).toBe(stored);
});

test('a suggestion that was taken back elsewhere counts as undone', () => {
  const stored = createStored('applied');

  expect(resolveSuggestion('log', createVerdict(2), stored, { [KEY]: 1 }).state).toBe('undone');
});

test('a rejection does not carry over to a different proposal', () => {
  const stored = createStored('rejected');

  expect(resolveSuggestion('log', createVerdict(3), stored, { [KEY]: 1 }).state).toBe('offered');
});
