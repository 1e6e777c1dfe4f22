import { act, renderAsync, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { Dimensions } from 'react-native';
import { App } from '../../src/App';
import {
  createFakeServices,
  type FakeServiceOptions,
  type FakeServices,
} from './fakeServices';

const PHONE_SIZE = { width: 390, height: 844, scale: 3, fontScale: 1 };
/** Covers FlashList's first layout and a row's slide, and is far shorter than a toast. */
const SETTLE_DURATION_MS = 250;

/** Called once for each React commit. */
export const onCommit = jest.fn();

/** React Native rejects a string outside `Text`, but the test renderer and the preview accept it. */
function expectNoRawText() {
  const rawTextParents = screen.UNSAFE_root.findAll(
    ({ type, children }) =>
      typeof type === 'string' &&
      type !== 'Text' &&
      children.some(child => typeof child === 'string'),
  );
  expect(rawTextParents.map(({ type }) => type)).toEqual([]);
}

export async function advanceTime(durationMs = SETTLE_DURATION_MS) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  expectNoRawText();
}

export async function launchApp(services: FakeServices) {
  Dimensions.set({ window: PHONE_SIZE, screen: PHONE_SIZE });
  await renderAsync(
    <Profiler id="app" onRender={onCommit}>
      <App services={services} />
    </Profiler>,
  );
  await advanceTime();
}

/** Launches the whole app on stand-in services, and returns them. */
export async function renderApp(options?: FakeServiceOptions) {
  const services = createFakeServices(options);
  await launchApp(services);
  return services;
}

/** Quits and launches again with what `services` has stored. */
export async function relaunchApp(services: FakeServices) {
  await screen.unmountAsync();
  await launchApp(services);
}
