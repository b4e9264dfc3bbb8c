/** A fake's state, in the shape that `useSyncExternalStore` takes. */
export interface Observable<Value> {
  getValue(): Value;
  setValue(value: Value): void;
  subscribe(listener: (value: Value) => void): () => void;
}

export function createObservable<Value>(
  initialValue: Value,
): Observable<Value> {
  let currentValue = initialValue;
  const listeners = new Set<(value: Value) => void>();
  return {
    getValue: () => currentValue,
    setValue(value) {
      currentValue = value;
      [...listeners].forEach(listener => listener(value));
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
