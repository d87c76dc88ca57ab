import type { ReactElement } from 'react';
import { View } from 'react-native';
import { toast } from 'sonner-native';
import { create } from 'zustand';
import { Button } from './button';
import { Text } from './text';

const UNDO_MS = 5000;

export const useUndoCount = create(() => 0);
/** The library's own ids start again when all toasts are dismissed. */
let offers = 0;

export interface UndoOffer {
  /** What happened: "Page deleted". */
  title: string;
  /** What it happened to. */
  description: string;
  onUndo(): void;
  onExpire?(): void;
}

function UndoToast({ title, description, onUndo }: UndoOffer): ReactElement {
  return (
    <View className="mx-4 flex-row items-center gap-3 rounded-2xl border border-border bg-card py-2 pl-4 pr-2 shadow-md shadow-black/10">
      <View aria-live="polite" className="flex-1">
        <Text variant="label" className="font-semibold">
          {title}
        </Text>
        <Text variant="detail" numberOfLines={1} className="text-left">
          {description}
        </Text>
      </View>
      <Button
        label="Undo"
        accessibilityHint={`${title}: ${description}`}
        variant="secondary"
        size="small"
        onPress={onUndo}
      />
    </View>
  );
}

/** Offers Undo for five seconds. They are timed here and not by the toast, which a swipe can end early. */
export function offerUndo(offer: UndoOffer): void {
  const id = `undo-${++offers}`;
  let isOpen = true;
  const timer = setTimeout(() => end(offer.onExpire), UNDO_MS);

  function end(outcome?: () => void): void {
    // The toast can still be pressed while it fades.
    if (!isOpen) return;
    isOpen = false;
    clearTimeout(timer);
    toast.dismiss(id);
    useUndoCount.setState((count) => count - 1);
    outcome?.();
  }

  useUndoCount.setState((count) => count + 1);
  toast.custom(<UndoToast {...offer} onUndo={() => end(offer.onUndo)} />, {
    id,
    duration: Infinity,
    description: `${offer.title}\n${offer.description}`,
  });
}
