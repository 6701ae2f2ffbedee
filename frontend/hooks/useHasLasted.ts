import { useEffect, useState } from 'react';
import { clock } from '@/services/clock';

/** True once `condition` has held for `durationMs`, so that a brief one causes no flicker. */
export function useHasLasted(condition: boolean, durationMs: number) {
  const [hasLasted, setHasLasted] = useState(false);
  useEffect(() => {
    if (!condition) return;
    const cancel = clock.after(durationMs, () => setHasLasted(true));
    return () => {
      cancel();
      setHasLasted(false);
    };
  }, [condition, durationMs]);
  return condition && hasLasted;
}
