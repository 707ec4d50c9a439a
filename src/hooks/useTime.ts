import { useEffect, useState } from 'react';
import type { TimeContext } from '../domain/widgets/liveTiles';
import type { Services } from '../types/services';
import { useServices } from './useServices';

function readTime({ clock, deviceInfo }: Services): TimeContext {
  const timestamp = clock.getTimestamp();
  return {
    timestamp,
    localUtcOffsetMinutes: clock.getLocalUtcOffsetMinutes(timestamp),
    is24HourFormat: deviceInfo.is24HourFormat(),
  };
}

/** Renders the caller again each minute, and when the app returns to the foreground. */
export function useTime(): TimeContext {
  const services = useServices();
  const [time, setTime] = useState(() => readTime(services));

  useEffect(() => {
    const updateTime = (): void => setTime(readTime(services));
    const subscriptions = [
      services.clock.subscribeToMinuteTick(updateTime),
      services.appLifecycle.subscribeToForeground(updateTime),
    ];
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }, [services]);

  return time;
}
