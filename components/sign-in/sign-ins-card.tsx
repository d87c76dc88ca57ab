import { useMutation } from '@tanstack/react-query';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactElement } from 'react';
import { toast } from 'sonner-native';
import { passedSites } from '~/lib/sign-in/sign-ins';
import { formatCount } from '~/lib/text/format';
import { device } from '~/platform/device';
import { useSettings } from '~/stores/settings';
import { setStaySignedIn, useVisits } from '~/stores/sign-ins';
import { ConfirmDialog } from '../settings/confirm-dialog';
import { SettingRow } from '../settings/setting-row';
import { SettingsCard } from '../settings/settings-card';
import { Button } from '../ui/button';
import { Switch } from '../ui/switch';
import { Text } from '../ui/text';
import { showFailure } from '../ui/toasts';

const STAY = 'Stay signed in to sites';

function StayRow(): ReactElement {
  const stays = useSettings((settings) => settings.staySignedIn);
  const { mutate, isPending } = useMutation({ mutationFn: setStaySignedIn, onError: showFailure });
  return (
    <SettingRow
      label={STAY}
      description={stays ? 'Sign-ins stay on this device until you sign out.' : 'Sign-ins end when the app closes.'}
      control={<Switch label={STAY} checked={stays} disabled={isPending} onChange={mutate} />}
    />
  );
}

function SitesRow(): ReactElement {
  const visits = useVisits();
  const { sites } = visits;
  const passed = passedSites(visits);
  const [asking, setAsking] = useState(false);
  return (
    <>
      {sites.length ? (
        <SettingRow label={`${formatCount(sites.length, 'site')} opened`} description={sites.join(', ')}>
          {passed.length ? <Text variant="caption">Visited on the way: {passed.join(', ')}</Text> : null}
          <Button
            label="Sign out of all"
            icon={LogOut}
            variant="outline"
            className="max-w-sm"
            onPress={() => setAsking(true)}
          />
        </SettingRow>
      ) : (
        <SettingRow label="No sites opened" description="To sign in to a site, choose Open page on its result." />
      )}
      {asking ? (
        <ConfirmDialog
          title="Sign out of all sites?"
          description="This removes their cookies and stored data from this device. Your saved pages stay."
          action="Sign out"
          onConfirm={() => device.signIns.signOut().then(() => void toast.success('Signed out of all sites'))}
          onClose={() => setAsking(false)}
        />
      ) : null}
    </>
  );
}

export function SignInsCard(): ReactElement {
  return (
    <SettingsCard title="Sign-ins">
      <StayRow />
      <SitesRow />
    </SettingsCard>
  );
}
