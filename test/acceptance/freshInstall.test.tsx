import { screen } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';

test('acceptance check 1: a fresh install shows the empty-models message, DEMOS and Connect', async () => {
  await renderApp();

  expect(screen.getByText('No models yet — connect hardware or try a demo.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'DEMOS' })).toBeEnabled();
  expect(screen.getByRole('button', { name: 'Connect' })).toBeEnabled();
});
