import { getStringAsync } from 'expo-clipboard';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Link from 'lucide-react-native/icons/link';
import ScanText from 'lucide-react-native/icons/scan-text';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import { findAddresses } from '~/lib/address/find';
import { validateAddress } from '~/lib/address/validate';
import { extractAndShow } from '../result/navigation';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { Input } from '../ui/input';
import { Switch } from '../ui/switch';
import { Text } from '../ui/text';

/** A paste that the user denied looks the same as an empty clipboard. */
const NOTHING_PASTED = 'Nothing was pasted. Copy an address first, and allow pasting if asked.';

export function AddressCard({ disabled }: { disabled: boolean }): ReactElement {
  const [address, setAddress] = useState('');
  const [error, setError] = useState<string | null>(null);
  const [desktop, setDesktop] = useState(false);

  function change(text: string): void {
    setAddress(text);
    setError(null);
  }

  async function paste(): Promise<void> {
    const text = (await getStringAsync().catch(() => '')).trim();
    // Apps often copy a title along with the address.
    if (text) change(validateAddress(text).url ? text : (findAddresses(text).urls[0] ?? text));
    else setError(NOTHING_PASTED);
  }

  function submit(): void {
    if (disabled) return;
    const checked = validateAddress(address);
    if (checked.error !== undefined) return setError(checked.error);
    Keyboard.dismiss();
    extractAndShow(address, { desktop });
  }

  return (
    <Card className="gap-4">
      <Input
        label="Web address"
        placeholder="example.org"
        icon={Link}
        inputMode="url"
        enterKeyHint="go"
        selectTextOnFocus
        value={address}
        error={error}
        onChangeText={change}
        onSubmitEditing={submit}
        trailing={
          <View className="flex-row">
            {address ? <Button label="Clear" icon={X} variant="ghost" size="icon" onPress={() => change('')} /> : null}
            <Button
              label="Paste"
              icon={ClipboardPaste}
              variant="ghost"
              size={address ? 'icon' : 'small'}
              onPress={paste}
            />
          </View>
        }
      />
      <Button
        label="Extract"
        accessibilityHint="Loads the page on this device and breaks it into its parts"
        icon={ScanText}
        disabled={disabled}
        onPress={submit}
      />
      <View className="-my-2 flex-row items-center gap-3">
        <Text variant="detail" className="flex-1">
          Ask for the desktop version
        </Text>
        <Switch label="Ask for the desktop version" checked={desktop} onChange={setDesktop} />
      </View>
    </Card>
  );
}
