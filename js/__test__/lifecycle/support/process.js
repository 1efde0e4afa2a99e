// One run of the app's JavaScript, from loading index.js until the system ends it.
import fs from 'node:fs';
import path from 'node:path';

const ROOT = path.join(__dirname, '../../../..');
const COMPONENTS = path.join(ROOT, 'src/components');
const SHORT_TIMER_MS = 20;
const real = {setTimeout, clearTimeout};

export const nextTick = () => new Promise(resolve => real.setTimeout(resolve, 1));

/** As `setTimeout`, but while they are held, those that come due wait. */
function createTimers(noteWork) {
  const running = new Set();
  const overdue = new Map();
  let isHeld = false;
  function set(callback, delay = 0, ...values) {
    function fire() {
      clear(timer);
      if (delay <= SHORT_TIMER_MS) noteWork();
      callback(...values);
    }
    const timer = real.setTimeout(() => (isHeld ? overdue.set(timer, fire) : fire()), delay);
    running.add(timer);
    return timer;
  }
  function clear(timer) {
    real.clearTimeout(timer);
    running.delete(timer);
    overdue.delete(timer);
  }
  Object.assign(globalThis, {setTimeout: set, clearTimeout: clear});
  return {
    hold(holds) {
      isHeld = holds;
      if (!holds) overdue.forEach(fire => fire());
    },
    end() {
      running.forEach(clear);
      Object.assign(globalThis, real);
    },
  };
}

/** By itself, Jest resolves every import as for iOS. */
function chooseSystem(system, Platform) {
  Platform.OS = system;
  Platform.select = choices => choices[[system, 'native', 'default'].find(key => key in choices)];
  for (const name of fs.readdirSync(COMPONENTS)) {
    const folder = path.join(COMPONENTS, name);
    if (!fs.existsSync(path.join(folder, 'index.ios.js'))) continue;
    const twin = [`index.${system}.js`, 'index.js'].map(file => path.join(folder, file)).find(fs.existsSync);
    jest.doMock(folder, () => jest.requireActual(twin));
  }
}

/** `modules` are native modules by name. `libraries` replace those packages that are native through and through. */
export function startProcess(system, {modules, libraries}) {
  let isAlive = true;
  let work = 0;
  const noteWork = () => void work++;
  const timers = createTimers(noteWork);

  // An answer comes in a later turn, and never to a process that has ended.
  const later = answer =>
    answer.finally(() => new Promise(resolve => setImmediate(() => isAlive && resolve(noteWork()))));
  const across = (method, ...values) => {
    const answer = method(...values);
    return answer?.then ? later(answer) : answer;
  };
  const bridged = methods =>
    Object.fromEntries(Object.entries(methods).map(([name, method]) => [name, across.bind(null, method)]));

  jest.resetModules();
  jest.dontMock('react-native/Libraries/AppState/AppState');
  for (const [name, create] of Object.entries(libraries)) jest.doMock(name, () => create(bridged));
  const {AppRegistry, DeviceEventEmitter, NativeModules, Platform} = require('react-native');
  chooseSystem(system, Platform);
  for (const [name, methods] of Object.entries(modules)) {
    NativeModules[name] = bridged({addListener() {}, removeListeners() {}, getConstants: () => ({}), ...methods});
  }

  let Root;
  const headlessTasks = new Map();
  jest.spyOn(AppRegistry, 'registerComponent').mockImplementation((name, provide) => (Root = provide()));
  jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation((name, task) => headlessTasks.set(name, task));
  require(path.join(ROOT, 'index.js'));

  const running = {
    services: Root().props.services,
    headlessTasks,
    holdTimers: timers.hold,
    screen: null,
    emit(event, body) {
      noteWork();
      DeviceEventEmitter.emit(event, body);
    },

    /** Mounts the app outside `act`, which would run its effects before any native module could answer. */
    async show() {
      const {createElement, useState} = require('react');
      const {render} = require('@testing-library/react-native/pure');
      let mount;
      function Surface() {
        const [element, setElement] = useState(null);
        mount = setElement;
        return createElement('Surface', null, element);
      }
      running.screen = await render(createElement(Surface));
      mount(createElement(Root));
    },

    /** Waits until the app has nothing more to do. */
    async settle() {
      for (let quiet = 0, seen; quiet < 5; quiet = seen === work ? quiet + 1 : 0) {
        seen = work;
        await nextTick();
      }
    },

    async end() {
      isAlive = false;
      await running.screen?.unmount();
      timers.end();
    },
  };
  return running;
}
