import { layOutLabels } from './labelLayout';

const plot = { left: 0, right: 300 };
const motorLabel = { text: 'Motor', x: 150, y: 80, width: 40, height: 11 };

test('centres a label above a free peak', () => {
  expect(layOutLabels([motorLabel], [motorLabel], plot)).toMatchObject([{ x: 150, y: 74 }]);
});

test('leaves out the less important of two labels that cannot both fit', () => {
  const labels = [
    { text: 'Tail rotor, 156 Hz', x: 148, y: 78, width: 130, height: 13 },
    motorLabel,
  ];

  expect(layOutLabels(labels, labels, plot)).toMatchObject([{ text: 'Tail rotor, 156 Hz' }]);
});

test('moves a label away from a taller peak that has no label', () => {
  const tallerTip = { x: 160, y: 20 };

  const [label] = layOutLabels([motorLabel], [motorLabel, tallerTip], plot);

  expect(label.x + label.width / 2).toBeLessThan(tallerTip.x);
});
