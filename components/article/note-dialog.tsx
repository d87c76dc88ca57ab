import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Row } from '~/lib/article/rows';
import { noteMarker } from '~/lib/article/spans';
import { Dialog } from '../ui/dialog';
import { ReaderRow } from './reader-row';
import { ReadingContext, useReading } from './reading-context';

/** A footnote over the passage that cites it, so that the reader doesn't lose their place. */
export function NoteDialog({ label, rows, onClose }: { label: string; rows: Row[]; onClose(): void }): ReactElement {
  const reading = useReading();
  const note = rows
    .filter((row) => row.note === label)
    .map(({ block, frames }) => ({ block, frames: frames.slice(1) }));
  return (
    <Dialog title={`Footnote ${noteMarker(label).slice(1, -1)}`} onClose={onClose}>
      <ReadingContext value={reading}>
        <View>
          {note.map((row, index) => (
            <ReaderRow key={index} row={row} previous={note[index - 1]} index={index} />
          ))}
        </View>
      </ReadingContext>
    </Dialog>
  );
}
