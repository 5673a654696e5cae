import { createTimeline, panTimeline, seekTimeline, zoomTimeline } from './timeline';

const wholeFlight = createTimeline(100_000);
const zoomedIn = { ...wholeFlight, startMs: 40_000, spanMs: 20_000 };

test('a zoom keeps the time under the fingers in position', () => {
  expect(zoomTimeline(wholeFlight, 4, 0.2)).toMatchObject({ startMs: 15_000, spanMs: 25_000 });
});

test('zooming out stops at the whole flight', () => {
  expect(zoomTimeline(zoomedIn, 0.01, 0.9)).toMatchObject({ startMs: 0, spanMs: 100_000 });
});

test('zooming in stops at half a second', () => {
  expect(zoomTimeline(zoomedIn, 1000, 0.5).spanMs).toBe(500);
});

test('a pan stops at the end of the flight and takes the cursor along', () => {
  expect(panTimeline(zoomedIn, 10)).toMatchObject({ startMs: 80_000, cursorMs: 80_000 });
});

test('seeking centres the window on the cursor', () => {
  expect(seekTimeline(zoomedIn, 15_000)).toMatchObject({ startMs: 5000, cursorMs: 15_000 });
});
