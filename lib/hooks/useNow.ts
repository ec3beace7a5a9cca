import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useState } from 'react';

const getNow = () => new Date().toISOString();

/** The current instant, updated once a minute. */
export function useNow() {
  const [now, setNow] = useState(getNow);
  useEffect(() => {
    const timer = setInterval(() => setNow(getNow()), millisecondsInMinute);
    return () => clearInterval(timer);
  }, []);
  return now;
}
