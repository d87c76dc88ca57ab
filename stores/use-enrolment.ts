import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { biometrics } from '~/platform/biometrics';
import type { Enrolment } from '~/types/biometrics';
import { useLock } from './lock';

/** Read again when the app returns, since the user may have been to the system's settings. */
export function useEnrolment(): Enrolment | undefined {
  const isActive = useLock(({ presence }) => presence === 'active');
  const { data, refetch } = useQuery({ queryKey: ['enrolment'], queryFn: biometrics.enrolment, enabled: false });
  useEffect(() => {
    if (isActive) void refetch();
  }, [isActive, refetch]);
  return data;
}
