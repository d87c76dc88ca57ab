import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { listDevices, unpairOther } from '~/lib/sync/pairing';
import { device } from '~/platform/device';
import { secrets } from '~/platform/secrets';
import type { PairedDevice } from '~/types/sync-pairing';
import { queryClient } from './query-client';

const queryKey = ['paired-devices'];

/** Asks the server each time that it is shown. */
export function usePairedDevices(): UseQueryResult<PairedDevice[]> {
  return useQuery({ queryKey, queryFn: () => listDevices(device, secrets), gcTime: 0 });
}

export async function unpairOtherDevice(deviceId: string): Promise<void> {
  await unpairOther(device, secrets, deviceId);
  await queryClient.invalidateQueries({ queryKey });
}
