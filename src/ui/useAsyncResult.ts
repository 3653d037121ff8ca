import { useEffect, useState } from 'react';

type Loader<Value> = () => Promise<Value>;

interface AsyncResult<Value> {
  /** The latest value, which may be that of an earlier loader. */
  readonly value: Value | undefined;
  readonly isCurrent: boolean;
  readonly hasFailed: boolean;
  readonly retry: () => void;
}

/** Calls `load`, which must be memoized, whenever it changes. Null keeps the latest value. */
export function useAsyncResult<Value>(
  load: Loader<Value> | null,
  debounceMs: number = 0,
): AsyncResult<Value> {
  const [result, setResult] = useState<{ load: Loader<Value>; value: Value }>();
  const [failure, setFailure] = useState<{ load: Loader<Value> }>();
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    if (!load) return undefined;
    let isActive = true;
    const startLoading = (): void => {
      load().then(
        value => isActive && setResult({ load, value }),
        () => isActive && setFailure({ load }),
      );
    };
    const timer = debounceMs > 0 ? setTimeout(startLoading, debounceMs) : undefined;
    if (timer === undefined) startLoading();
    return () => {
      isActive = false;
      if (timer !== undefined) clearTimeout(timer);
    };
  }, [load, debounceMs, retryCount]);

  return {
    value: result?.value,
    isCurrent: result?.load === load,
    hasFailed: failure?.load === load,
    retry() {
      setFailure(undefined);
      setRetryCount(retryCount + 1);
    },
  };
}
