export type Unsubscribe = () => void;

/** A value with change notifications, in the shape that useSyncExternalStore expects. */
export interface Observable<Value> {
  getValue: () => Value;
  subscribe: (listener: () => void) => Unsubscribe;
}

export interface WritableObservable<Value> extends Observable<Value> {
  setValue: (value: Value) => void;
}

export function createObservable<Value>(initialValue: Value): WritableObservable<Value> {
  const listeners = new Set<() => void>();
  let currentValue = initialValue;
  return {
    getValue: () => currentValue,
    setValue(value) {
      if (value === currentValue) return;
      currentValue = value;
      listeners.forEach((listener) => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
