import { screen } from '@testing-library/react-native';
import { pressControl, renderApp } from '../support/renderApp';
import { searchFor, waitForHighlightedRow } from '../support/searchFor';

test('acceptance check 10: searching "I-term relax" jumps to "Roll wind-up relief"', async () => {
  await renderApp();
  await pressControl('DEMOS');
  await pressControl('Receiver demo');
  await pressControl('Rescue');

  await searchFor('I-term relax');
  const [firstResult] = screen.getAllByRole('button', { name: /I-term relax/ });
  expect(firstResult).toHaveTextContent(/Roll wind-up relief \(I-term relax\)/);
  await pressControl(/Roll wind-up relief/);

  expect(await waitForHighlightedRow()).toHaveTextContent(/Roll wind-up relief/);
});
