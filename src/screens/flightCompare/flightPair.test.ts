import { replaceFlight, selectFlightPair } from './flightPair';

const [third, second, first] = ['3', '2', '1'].map((id) => ({ id }));
const logs = [third, second, first];

test('compares the two newest flights by default', () => {
  expect(selectFlightPair(logs, {})).toEqual({ from: second, to: third });
});

test('compares a flight with the one before it', () => {
  expect(selectFlightPair(logs, { to: '2' })).toEqual({ from: first, to: second });
});

test('compares the oldest flight with the one after it', () => {
  expect(selectFlightPair(logs, { to: '1' })).toEqual({ from: first, to: second });
});

test('gives no pair for a single flight', () => {
  expect(selectFlightPair([first], {})).toBeNull();
});

test('swaps the sides when the flight of the other side is chosen', () => {
  expect(replaceFlight({ from: first, to: third }, 'from', '3')).toEqual({ from: '3', to: '1' });
});
