import { setStringAsync } from 'expo-clipboard';
import { toast } from 'sonner-native';
import { hapticTap } from '~/platform/haptics';
import { showFailure } from '../ui/toasts';
import { shareText, type TextExtension } from './share-text';

/** Copies text and confirms it as "`what` copied". Text that the clipboard refuses is offered as a file. */
export async function copyText(
  what: string,
  text: string,
  extension: TextExtension = 'txt',
  warning?: string,
): Promise<void> {
  // Android throws on very large text.
  if (await setStringAsync(text).catch(() => false)) {
    hapticTap();
    if (warning) toast.warning(`${what} copied`, { description: warning });
    else toast.success(`${what} copied`);
    return;
  }
  toast.warning('The clipboard could not take this much text.', {
    duration: 10_000,
    action: { label: 'Share as a file', onClick: () => void shareText(what, extension, text).catch(showFailure) },
  });
}
