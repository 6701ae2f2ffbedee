import { addHours } from 'date-fns/addHours';
import { startOfHour } from 'date-fns/startOfHour';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

const thisHour = () => startOfHour(new Date());

/** Keeps "today" and the greeting right in an app that is left open overnight. */
export function useCurrentHour() {
  const [hour, setHour] = useState(thisHour);
  useEffect(() => {
    const refresh = () => setHour(thisHour());
    const timer = setTimeout(refresh, addHours(hour, 1).getTime() - Date.now());
    const returns = AppState.addEventListener('change', refresh);
    return () => {
      clearTimeout(timer);
      returns.remove();
    };
  }, [hour]);
  return hour;
}
