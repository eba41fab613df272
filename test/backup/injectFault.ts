const OPERATION_NAMES = {
  storage: ['getItem', 'setItem', 'removeItem'],
  voiceFileStore: ['listFileNames', 'writeBase64', 'deleteFile'],
  fileSharer: ['deleteCachedFiles'],
};

/**
 * Makes the storage or file operation at `faultIndex` reject.
 * - `kill`: it and every later operation have no effect.
 * - `reject`: only that operation fails, without an effect.
 * - `rejectAfterEffect`: it takes effect first, as an AsyncStorage write can on iOS.
 */
export function injectFault(services, faultIndex, mode) {
  const fault = { isTriggered: false };
  let operationCount = 0;
  for (const [serviceName, methodNames] of Object.entries(OPERATION_NAMES)) {
    const service = services[serviceName];
    for (const methodName of methodNames) {
      const method = service[methodName].bind(service);
      service[methodName] = async (...args) => {
        const index = operationCount++;
        const isFaulty =
          mode === 'kill' ? index >= faultIndex : index === faultIndex;
        if (!isFaulty) return method(...args);
        fault.isTriggered = true;
        if (mode === 'rejectAfterEffect') await method(...args);
        throw new Error(`Injected fault in ${methodName} at index ${index}`);
      };
    }
  }
  return fault;
}
