const NativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

let sqlite;

// A test's sandbox can neither load WebAssembly as a module nor change the process's time zone. This can.
module.exports = class extends NativeEnvironment {
  async setup() {
    await super.setup();
    sqlite ??= await (await import('@sqlite.org/sqlite-wasm')).default();
    this.global.sqlite = sqlite;
    // React Native has it, and its preset for Jest lacks it.
    this.global.requestIdleCallback = callback => setImmediate(callback);
    this.global.setProcessTimeZone = zone => (process.env.TZ = zone);
  }
};
