import { useEffect, useState } from 'react';
import { addRealtimeListener } from '../../services/realtime/realtime';

/** Returns when the server last announced new reports, in epoch ms, or 0. */
export function useNewReportsSignal(): number {
  const [announcedAt, setAnnouncedAt] = useState(0);

  useEffect(
    () =>
      addRealtimeListener(
        event => {
          if (event.type === 'reports_created') {
            setAnnouncedAt(Date.now());
          }
        },
        { newReports: true },
      ),
    [],
  );

  return announcedAt;
}
