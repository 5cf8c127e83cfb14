import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../../services/ServicesContext';

const REFRESH_INTERVAL_MS = 30_000;

/** Returns the current time, refreshed so that "today" and "tomorrow" stay true after midnight. */
export function useNow() {
  const { getNow } = useServices();
  const [now, setNow] = useState(getNow);
  useEffect(() => {
    const refreshNow = () => setNow(getNow());
    const timer = setInterval(refreshNow, REFRESH_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', refreshNow);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [getNow]);
  return now;
}
