import { layOutLabels } from './labelLayout';

const plot = { left: 0, right: 300 };

test('centres a label above a free peak', () => {
  expect(layOutLabels([{ text: 'Motor', x: 150, y: 80 }], plot)).toEqual([
    { text: 'Motor', x: 150, y: 74 },
  ]);
});

test('leaves out the less important of two labels that cannot both fit', () => {
  const tips = [
    { text: 'Tail rotor, 156 Hz', x: 150, y: 80 },
    { text: 'Main ×5', x: 152, y: 82 },
  ];

  expect(layOutLabels(tips, plot).map(({ text }) => text)).toEqual(['Tail rotor, 156 Hz']);
});
