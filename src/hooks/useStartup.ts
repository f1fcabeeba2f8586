import { useEffect, useState } from 'react';
import {
  connectServices,
  restoreDeviceState,
  startSynchronization,
} from '../services/startup';
import type { Services } from '../services/types';

type StartupStatus = 'restoring' | 'ready' | 'failed';

export function useStartup(services: Services) {
  const [status, setStatus] = useState<StartupStatus>('restoring');

  useEffect(() => {
    if (status === 'restoring') {
      connectServices(services);
      restoreDeviceState().then(isRestored =>
        setStatus(isRestored ? 'ready' : 'failed'),
      );
      return;
    }
    services.hideSplash();
    return status === 'ready' ? startSynchronization() : undefined;
  }, [services, status]);

  return { status, retryStartup: () => setStatus('restoring') };
}
