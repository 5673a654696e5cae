import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { openSqlJsConnection } from '../../dev/fakes/sqlJsConnection';
import { App } from '../../src/App';
import { createTestServices } from './createTestServices';

const MIN_STEP_MS = 100;
const MAX_STEP_MS = 2000;

/** Advances the fake timers, and with them the simulated hardware. */
export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Advances time, in growing steps, until `getResult` stops throwing. */
export async function waitUntil(getResult, timeoutMs = 30_000) {
  const startMs = Date.now();
  for (;;) {
    const elapsedMs = Date.now() - startMs;
    try {
      return getResult();
    } catch (error) {
      if (elapsedMs >= timeoutMs) throw error;
    }
    await advanceTime(Math.min(Math.max(elapsedMs / 2, MIN_STEP_MS), MAX_STEP_MS));
  }
}

export function waitForText(text, timeoutMs?) {
  return waitUntil(() => screen.getAllByText(text).at(-1), timeoutMs);
}

/** Waits for an enabled control and presses it. Of several, the last is the topmost. */
export async function pressControl(name, role = 'button') {
  const control = await waitUntil(() =>
    screen.getAllByRole(role, { name, disabled: false }).at(-1),
  );
  fireEvent.press(control);
  await advanceTime(0);
}

/** Renders the whole app on fake timers, with stand-ins for every service. */
export async function renderApp(serviceOverrides = {}) {
  // SQLite's WebAssembly compiles in real time, so a timeout in fake time must not wait for it.
  await (await openSqlJsConnection()).closeDatabase();
  jest.useFakeTimers();
  const { services, phone } = createTestServices(serviceOverrides);

  async function startApp() {
    render(<App services={services} />);
    await waitForText('Swashlink');
  }

  /** Ends the app and its connection, and starts it again on the same storage. */
  async function restartApp() {
    screen.unmount();
    await act(async () => {
      const disconnection = services.hardware.link.disconnect();
      await jest.advanceTimersByTimeAsync(1000);
      await disconnection;
    });
    await startApp();
  }

  await startApp();
  return { services, phone, restartApp };
}
