import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { toast } from 'sonner-native';
import { LOCK_AFTER_MS } from '~/lib/lock/lock-state';
import { NO_BIOMETRICS } from '~/platform/biometrics';
import { setLockEnabled } from '~/stores/lock';
import { useSettings } from '~/stores/settings';
import { useEnrolment } from '~/stores/use-enrolment';
import { SettingRow } from '../settings/setting-row';
import { Switch } from '../ui/switch';
import { showFailure } from '../ui/toasts';
import { NOT_CONFIRMED } from './lock-screen';

const LABEL = 'Biometric lock';
const WHEN_IT_ASKS = `Asks at launch, and after ${LOCK_AFTER_MS / 1000} seconds in the background.`;

export function LockRow(): ReactElement {
  const isEnabled = useSettings((settings) => settings.lockEnabled);
  const enrolment = useEnrolment();
  const changing = useMutation({
    mutationFn: setLockEnabled,
    onSuccess: (check) => check === 'failed' && toast.error(NOT_CONFIRMED),
    onError: showFailure,
  });
  // A lock that is on can always be turned off, with the passcode if the biometrics have gone.
  const isAvailable = isEnabled || enrolment === 'biometrics';

  return (
    <SettingRow
      label={LABEL}
      description={isAvailable || !enrolment ? WHEN_IT_ASKS : NO_BIOMETRICS}
      control={
        <Switch
          label={LABEL}
          checked={isEnabled}
          disabled={!isAvailable || changing.isPending}
          onChange={(checked) => changing.mutate(checked)}
        />
      }
    />
  );
}
