import { buildEntry } from './factories';
import { renderApp, setAppState } from './render-app';

export function buildRecentEntry(ageSeconds) {
  return buildEntry({ createdAt: Date.now() - ageSeconds * 1000 });
}

/** Launches the app `elapsedSeconds` after its only set. */
export function renderRest({ restSeconds = 0, elapsedSeconds = 0 } = {}) {
  return renderApp({
    settings: { restSeconds },
    entries: [buildRecentEntry(elapsedSeconds)]
  });
}

/** The clock advances, but no timer runs. */
export async function suspendApp(durationMs) {
  await setAppState('background');
  jest.setSystemTime(Date.now() + durationMs);
  await setAppState('active');
}

export function countRestHaptics(device) {
  return device.playHaptic.mock.calls.filter(([intent]) => intent === 'restEnd')
    .length;
}
