import type { Ride } from '@smart-trainer/core/ride/schema';
import { useEffect, useState } from 'react';
import { describeRideProblem } from '@/services/export/describeFailure';
import { loadRide } from '@/services/records';
import { useSync } from '@/stores/sync';

interface Outcome {
  ride: Ride | null;
  problem: string | null;
}

const LOADING: Outcome = { ride: null, problem: null };

/** A ride with its samples, which may still be on the server. Tries again when back online. */
export function useWholeRide(id: string) {
  const [outcome, setOutcome] = useState(LOADING);
  const [tries, setTries] = useState(1);
  const online = useSync((sync) => sync.online);
  const isLoaded = outcome.ride?.id === id;

  useEffect(() => {
    if (isLoaded) return;
    let isWanted = true;
    loadRide(id).then(
      (ride) => isWanted && setOutcome({ ride, problem: null }),
      (error) => isWanted && setOutcome({ ride: null, problem: describeRideProblem(error) }),
    );
    return () => {
      isWanted = false;
    };
  }, [id, isLoaded, online, tries]);

  function retry() {
    setOutcome(LOADING);
    setTries(tries + 1);
  }

  return { ride: isLoaded ? outcome.ride : null, problem: outcome.problem, retry };
}
