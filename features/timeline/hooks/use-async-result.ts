import { useEffect, useState } from "react";

/** Returns the result of the current `load`, or null while it is pending and if it fails. */
export function useAsyncResult<Result>(load: () => Promise<Result>): Result | null {
  const [loaded, setLoaded] = useState<{ load: unknown; result: Result } | null>(null);

  useEffect(() => {
    let isCurrent = true;
    load().then(
      (result) => isCurrent && setLoaded({ load, result }),
      () => undefined,
    );
    return () => {
      isCurrent = false;
    };
  }, [load]);

  return loaded?.load === load ? loaded.result : null;
}
