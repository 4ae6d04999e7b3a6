import type { Unsubscribe } from '../../../frontend/types/dependencies';

/** Stands in for `Connectivity` and `AppLifecycle`. */
export interface ObservableFlag {
  getValue(): boolean;
  /** Notifies even when the value is unchanged, as a change from Wi-Fi to cellular does. */
  setValue(value: boolean): void;
  subscribe(listener: (value: boolean) => void): Unsubscribe;
}

export function createObservableFlag(initialValue: boolean): ObservableFlag {
  const listeners = new Set<(value: boolean) => void>();
  let currentValue = initialValue;

  return {
    getValue: () => currentValue,
    setValue(value) {
      currentValue = value;
      listeners.forEach((listener) => listener(value));
    },
    subscribe(listener) {
      listeners.add(listener);
      listener(currentValue);
      return () => listeners.delete(listener);
    },
  };
}
