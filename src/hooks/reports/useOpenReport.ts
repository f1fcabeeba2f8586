import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** The callback is stable, so that it does not re-render memoised cards. */
export function useOpenReport(): (reportId: string) => void {
  const navigation = useNavigation();

  return useCallback(
    reportId => navigation.navigate('ReportDetail', { reportId }),
    [navigation],
  );
}
