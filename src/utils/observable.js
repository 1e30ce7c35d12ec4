export const createEmitter = () => {
  const listeners = new Set();
  return {
    emit: event => [...listeners].forEach(listener => listener(event)),
    subscribe: listener => {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
};

/** A value with subscribers, in the shape that useSyncExternalStore reads. */
export const createObservable = initialValue => {
  const {emit, subscribe} = createEmitter();
  let value = initialValue;
  return {
    subscribe,
    getValue: () => value,
    setValue: newValue => {
      if (newValue !== value) {
        value = newValue;
        emit(value);
      }
    },
  };
};
