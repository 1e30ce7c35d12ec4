export const BLUETOOTH_PROBLEMS = {
  denied: 'bluetoothDenied',
  off: 'bluetoothOff',
  unsupported: 'bluetoothUnsupported',
};

/**
 * Runs an activity for as long as Bluetooth is permitted and powered on.
 *
 * @param {() => () => void} startActivity Returns the function that stops it.
 */
export const createBluetoothGate = ({bluetooth, startActivity, onChange}) => {
  let access = null;
  let adapterState = null;
  let stopWatchingState = null;
  let stopActivity = null;
  let isStopped = false;
  let accessQueue = Promise.resolve();

  const syncActivity = () => {
    const shouldRun =
      !isStopped && access === 'granted' && adapterState === 'on';
    if (shouldRun && !stopActivity) {
      stopActivity = startActivity();
    } else if (!shouldRun && stopActivity) {
      stopActivity();
      stopActivity = null;
    }
  };

  const handleAdapterState = newState => {
    adapterState = newState;
    syncActivity();
    onChange();
  };

  const checkAccess = async options => {
    access = await bluetooth.requestAccess(options);
    if (isStopped) {
      return;
    }
    if (access === 'granted' && !stopWatchingState) {
      stopWatchingState = bluetooth.watchState(handleAdapterState);
    }
    syncActivity();
    onChange();
  };

  return {
    // Closing the permission dialog causes another start, so checks are queued
    // to keep an older result from replacing a newer one.
    start: options => {
      accessQueue = accessQueue.then(() => checkAccess(options));
      return accessQueue;
    },
    stop: () => {
      isStopped = true;
      stopWatchingState?.();
      syncActivity();
    },
    getProblem: () =>
      BLUETOOTH_PROBLEMS[access] ?? BLUETOOTH_PROBLEMS[adapterState] ?? null,
  };
};
