import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {AppState} from 'react-native';
import {App} from '../../App/App';
import {createServices} from '../../services/createServices';
import {now} from '../../utilities/moments';
import {newDevice, startServices} from './services';
import {workEnded} from './work';

const MOST_TURNS = 5000;

/** Waits until the app has no read, write or render left to do. */
export async function settle() {
  for (let turn = 0; turn < MOST_TURNS; turn++) {
    let hadWork;
    await act(async () => void (hadWork = await workEnded()));
    // What was done may have caused renders, and those further work.
    if (turn > 0 && !hadWork) return;
  }
  throw new Error('The app never comes to rest');
}

let appStateListeners = new Set();

/** Starts the app as the phone would, whatever is stored on `device`. */
export async function launch(device = newDevice()) {
  const listeners = (appStateListeners = new Set());
  AppState.currentState = 'active';
  AppState.addEventListener.mockImplementation((event, listener) => {
    if (event === 'change') listeners.add(listener);
    return {remove: () => listeners.delete(listener)};
  });
  const services = createServices(device);
  await render(<App services={services} />);
  await settle();
  return services;
}

/** The app on Today, past its first launch. `seed(services)` fills the journal before it starts. */
export async function openApp({device = newDevice(), settings, seed} = {}) {
  const before = await startServices(device);
  await before.settings.set({noticeAcceptedAt: now(), welcomed: true, ...settings});
  await seed?.(before);
  return launch(device);
}

/** Closes the app and starts it again on the same device. */
export async function relaunch({device}) {
  await screen.unmount();
  return launch(device);
}

/** 'background', 'inactive' or 'active'. An app that is in front becomes so again by way of 'inactive'. */
export async function setAppState(state) {
  if (state === 'active' && AppState.currentState === 'active') await setAppState('inactive');
  AppState.currentState = state;
  await act(() => [...appStateListeners].forEach(listener => listener(state)));
  await settle();
}

/** Presses each in turn: a test id, or an element. */
export async function press(...targets) {
  for (const target of targets) {
    await fireEvent.press(typeof target === 'string' ? (await screen.findAllByTestId(target))[0] : target);
    await settle();
  }
}

export async function type(testID, text) {
  await fireEvent.changeText(await screen.findByTestId(testID), text);
  await settle();
}

/** Opens the orange menu on Today and chooses 'symptom', 'dose', 'note', 'appointment' or 'result'. */
export async function quickAdd(item) {
  await press('today.quickAdd');
  // The menu opens only once its provider and its anchor have been laid out.
  const layout = {x: 0, y: 0, width: 390, height: 844};
  const anchor = await screen.findByTestId('quickAdd.anchor');
  let provider = anchor.parent;
  while (!provider.props.onLayout) provider = provider.parent;
  for (const view of [provider, anchor.children[0]]) await fireEvent(view, 'layout', {nativeEvent: {layout}});
  await press(`quickAdd.${item}`);
}

/** The text of each element with this test id, without its icons. */
export const textsOf = testID => screen.queryAllByTestId(testID).map(textOf);

function textOf(node) {
  if (typeof node === 'string') return node.replaceAll('\u00a0', ' ');
  if (node.props['aria-hidden']) return '';
  return node.children
    .map(textOf)
    .filter(Boolean)
    .join(node.type === 'Text' ? '' : ' | ');
}
