import GitCompare from 'lucide-react-native/icons/git-compare-arrows';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { warningsOf } from '~/lib/extraction/condition';
import { formatCount, formatDateTime } from '~/lib/text/format';
import { useIsOffline } from '~/platform/network';
import { saveAddressTask } from '~/stores/library-tasks';
import { useVersions } from '~/stores/use-versions';
import type { ExtractionSummary } from '~/types/extraction';
import { showComparison } from '../compare/navigation';
import { deleteWithUndo } from '../library/delete-with-undo';
import { showResult } from '../result/navigation';
import { Button } from '../ui/button';
import { Dialog } from '../ui/dialog';
import { GuardedPressable } from '../ui/press-guard';
import { Text } from '../ui/text';
import { showFailure } from '../ui/toasts';
import { addVersion } from './add-version';

interface VersionRowProps {
  version: ExtractionSummary;
  isOpen: boolean;
  isDeletable: boolean;
  onPress(): void;
}

function VersionRow({ version, isOpen, isDeletable, onPress }: VersionRowProps): ReactElement {
  const time = formatDateTime(version.fetchedAt);
  const facts = [
    formatCount(version.wordCount, 'word'),
    version.desktop && 'Desktop',
    ...warningsOf(version),
    !version.saved && 'Not saved',
    isOpen && 'Open now',
  ];
  const remove = (): void =>
    void deleteWithUndo([version.id], { title: 'Version deleted', description: version.title }).catch(showFailure);
  return (
    <View className="-mx-2 flex-row items-center">
      <GuardedPressable
        role="button"
        className="min-h-12 flex-1 rounded-md px-2 py-1.5 active:bg-muted"
        onPress={onPress}
      >
        <Text className="font-medium">{time}</Text>
        <Text variant="detail">{facts.filter(Boolean).join(' · ')}</Text>
      </GuardedPressable>
      {isDeletable ? (
        <Button label={`Delete the version of ${time}`} icon={Trash} variant="ghost" size="icon" onPress={remove} />
      ) : null}
    </View>
  );
}

export interface VersionsDialogProps {
  address: string;
  /** The result on screen, which is listed even if it is not saved. */
  opened?: ExtractionSummary;
  onClose(): void;
}

export function VersionsDialog({ address, opened, onClose }: VersionsDialogProps): ReactElement {
  const versions = useVersions(address, opened && [opened]);
  const offline = useIsOffline();
  const isExtracting = Boolean(saveAddressTask.useProgress(address));
  // The open version with the one before it, or else the newest two.
  const place = Math.min(
    Math.max(
      0,
      versions.findIndex(({ id }) => id === opened?.id),
    ),
    versions.length - 2,
  );
  const [after, before] = [versions[place], versions[place + 1]];

  function leaveFor(show: () => void): void {
    onClose();
    show();
  }

  return (
    <Dialog title="Versions" description={versions[0]?.title} onClose={onClose}>
      <View className="flex-row flex-wrap gap-2 pt-1">
        {before && after ? (
          <Button
            label="Compare"
            icon={GitCompare}
            size="small"
            className="grow"
            onPress={() => leaveFor(() => showComparison(before.id, after.id))}
          />
        ) : null}
        <Button
          label="Extract again"
          icon={RotateCw}
          variant="outline"
          size="small"
          className="grow"
          disabled={offline}
          busy={isExtracting}
          onPress={() => addVersion(address, opened?.desktop).catch(showFailure)}
        />
      </View>
      <View>
        {versions.map((version) => {
          const isOpen = version.id === opened?.id;
          return (
            <VersionRow
              key={version.id}
              version={version}
              isOpen={isOpen}
              isDeletable={!isOpen && versions.length > 1}
              onPress={isOpen ? onClose : () => leaveFor(() => showResult(version.id))}
            />
          );
        })}
      </View>
    </Dialog>
  );
}
