import type { ReactElement, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { toast, Toaster, type ToastProps } from 'sonner-native';
import { Cancelled } from '~/lib/async/scope';
import { messageOf } from '~/lib/errors';
import { useTheme } from '../theme/use-theme';
import { Announcement } from './announcement';
import { useHasOpenDialog } from './behind-dialogs';
import { useBottomBarsHeight } from './bottom-bar';
import { useUndoCount } from './undo-toast';

const MARGIN = 12;

/** The library hands over each toast as an element, whose props hold its words. */
function Announced({ children }: { children: ReactNode }): ReactElement {
  const { title, description } = (children as ReactElement<ToastProps>).props;
  return (
    <>
      {children}
      <Announcement title={title} description={description} />
    </>
  );
}

export function Toasts(): ReactElement {
  const { scheme, color } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  const barsHeight = useBottomBarsHeight();
  // A dialog's buttons are at the bottom.
  const hasDialog = useHasOpenDialog();
  const hasUndo = useUndoCount(Boolean);
  const text = { fontFamily: 'Inter', color: color('foreground') };
  return (
    <Toaster
      theme={scheme}
      position={hasDialog ? 'top-center' : 'bottom-center'}
      offset={MARGIN + (hasDialog ? top : bottom + barsHeight)}
      // No toast pushes out an Undo.
      visibleToasts={hasUndo ? Infinity : 2}
      ToastWrapper={Announced}
      toastOptions={{
        style: { backgroundColor: color('card'), borderColor: color('border'), borderWidth: 1 },
        titleStyle: text,
        descriptionStyle: { ...text, color: color('muted-foreground') },
        actionButtonStyle: { minHeight: 44, justifyContent: 'center' },
        actionButtonTextStyle: text,
      }}
    />
  );
}

/** Tells the user why something that they asked for failed, unless they cancelled it themselves. */
export function showFailure(error: unknown): void {
  if (!(error instanceof Cancelled)) toast.error(messageOf(error));
}
