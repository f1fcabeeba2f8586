import { useEffect } from 'react';
import { queryClient } from '../../api/queryClient';
import { useDevicePoint } from '../device/useDevicePoint';
import { reportKeys } from '../reports/reportKeys';

/** A list with a `bbox` is sorted from the chosen place instead. */
const NEAREST_LISTS = {
  queryKey: reportKeys.list({ sort: 'nearest', bbox: null }),
};

/** The key of a nearest list omits the position, so a new position invalidates it. */
export function useReorderByDistance(): void {
  const devicePoint = useDevicePoint();

  useEffect(() => {
    if (devicePoint) {
      // Invalidating alone would keep a first request that is in flight.
      queryClient
        .cancelQueries(NEAREST_LISTS)
        .then(() => queryClient.invalidateQueries(NEAREST_LISTS));
    }
  }, [devicePoint]);
}
