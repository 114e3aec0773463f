/** What NativeEventEmitter expects of a module that sends events. */
export const emitterMethods = { addListener() {}, removeListeners() {} };
