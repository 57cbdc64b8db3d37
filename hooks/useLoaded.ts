import { useEffect, useState } from 'react';

const loaded = new WeakMap<object, unknown>();

/**
 * What `load` resolves to, once it has. Suspense would hold even an instant load back for 300 ms.
 * A failure goes to the screen's error boundary.
 */
export function useLoaded<Value>(load: () => Promise<Value>): Value | undefined {
  const [value, setValue] = useState(() => loaded.get(load) as Value | undefined);
  useEffect(() => {
    load().then(
      (result) => {
        loaded.set(load, result);
        setValue(() => result);
      },
      (error: unknown) =>
        setValue(() => {
          throw error;
        }),
    );
  }, [load]);
  return value;
}
