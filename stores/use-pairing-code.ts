import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { requestCode } from '~/lib/sync/pairing';
import { device } from '~/platform/device';
import { secrets } from '~/platform/secrets';

/** A new code each time that it is shown. It is static, since asking again would end the code that is on screen. */
export function usePairingCode(): UseQueryResult<string> {
  return useQuery({
    queryKey: ['pairing-code'],
    queryFn: () => requestCode(device, secrets),
    staleTime: 'static',
    gcTime: 0,
  });
}
