import { useState } from 'react';
import { describeError } from '@/services/api';

/** Tracks a call to the server: whether it is running, and why the last one failed. */
export function useAttempt<Step extends string>() {
  const [busyWith, setBusyWith] = useState<Step | null>(null);
  const [problem, setProblem] = useState<string | null>(null);

  async function attempt(step: Step, call: () => Promise<unknown>) {
    setBusyWith(step);
    setProblem(null);
    try {
      await call();
    } catch (error) {
      setProblem(describeError(error));
    } finally {
      setBusyWith(null);
    }
  }

  return { attempt, busyWith, problem, setProblem };
}
