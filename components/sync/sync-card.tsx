import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useSettings } from '~/stores/settings';
import { syncStatusQuery } from '~/stores/sync';
import { saveSetting } from '../settings/save-setting';
import { SettingRow } from '../settings/setting-row';
import { SettingsCard } from '../settings/settings-card';
import { Switch } from '../ui/switch';
import { DevicesRow } from './devices-row';
import { EMPTY_DRAFT, PairDialog } from './pair-dialog';
import { StatusRow } from './status-row';

export function SyncCard(): ReactElement {
  const { data: status } = useQuery(syncStatusQuery);
  const pairing = status?.pairing;
  const isOn = useSettings((settings) => settings.syncEnabled) && Boolean(pairing);
  const [isPairing, setIsPairing] = useState(false);
  const [draft, setDraft] = useState(EMPTY_DRAFT);

  function pairAgain(): void {
    setDraft({ ...draft, way: 'join', address: draft.address || (pairing?.serverUrl ?? '') });
    setIsPairing(true);
  }

  return (
    <>
      <SettingsCard title="Sync">
        <SettingRow
          label="Cloud sync"
          description="Keeps your library the same on all your devices, through a server that you run."
          control={
            <Switch
              label="Cloud sync"
              checked={isOn}
              disabled={!status}
              onChange={(syncEnabled) => (pairing ? saveSetting({ syncEnabled }) : setIsPairing(true))}
            />
          }
        />
        {pairing ? <StatusRow status={status} isOn={isOn} onPairAgain={pairAgain} /> : null}
        {pairing ? <DevicesRow pairing={pairing} isOn={isOn} /> : null}
      </SettingsCard>
      {isPairing ? <PairDialog kept={draft} onKeep={setDraft} onClose={() => setIsPairing(false)} /> : null}
    </>
  );
}
