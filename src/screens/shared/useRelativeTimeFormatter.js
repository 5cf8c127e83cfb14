import { useSetting } from '../../stores/StoresContext';
import { formatRelativeDateTime } from '../../utils/formatTimes';
import { useNow } from './useNow';

/** Returns a function that writes a timestamp as "today 14:30", in the user's time format. */
export function useRelativeTimeFormatter() {
  const clock24 = useSetting('clock24');
  const now = useNow();
  return (timestamp) => formatRelativeDateTime(timestamp, now, clock24);
}
