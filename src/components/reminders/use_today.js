import {useEffect, useState} from 'react';
import {addDays, getLocalInstant, getToday} from '../../domain/dates';
import {useServices} from '../../stores/context';

/** Returns today, and renders again when the day changes. */
export function useToday() {
  const {appState} = useServices();
  const [today, setToday] = useState(getToday);
  useEffect(() => {
    const refreshToday = () => setToday(getToday());
    const midnight = getLocalInstant(addDays(getToday(), 1));
    const timer = setTimeout(refreshToday, midnight - Date.now());
    // Timers do not run while the app is suspended.
    const unsubscribe = appState.subscribe(refreshToday);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [appState, today]);
  return today;
}
