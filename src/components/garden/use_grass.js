import {useEffect, useState} from 'react';
import {getDayPhase} from '../../domain/scenery';
import {useServices} from '../../stores/context';
import {useTheme} from '../../theme';
import {GRASS_COLORS} from '../../theme/colors';

const REFRESH_INTERVAL_MS = 60_000;

function getCurrentDayPhase() {
  return getDayPhase(new Date().getHours());
}

export function useDayPhase() {
  const {appState} = useServices();
  const [dayPhase, setDayPhase] = useState(getCurrentDayPhase);
  useEffect(() => {
    const refreshDayPhase = () => setDayPhase(getCurrentDayPhase());
    const timer = setInterval(refreshDayPhase, REFRESH_INTERVAL_MS);
    const unsubscribe = appState.subscribe(refreshDayPhase);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [appState]);
  return dayPhase;
}

/** Returns the grass colours for the colour scheme and the time of day. */
export function useGrassColors() {
  return GRASS_COLORS[useTheme().isDark ? 'dark' : 'light'][useDayPhase()];
}
