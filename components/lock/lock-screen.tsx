import { useMutation } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { useEffect, type ReactElement } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { setLockEnabled, unlock, useLock } from '~/stores/lock';
import { useSettings } from '~/stores/settings';
import { AppIcon } from '../settings/app-icon';
import { Alert } from '../ui/alert';
import { Button } from '../ui/button';
import { Text } from '../ui/text';

export const NOT_CONFIRMED = 'The device could not confirm that it is you. Try again.';
const HOW_TO_UNLOCK = 'Unlock it with your face, fingerprint or device passcode.';
const NO_PASSCODE = 'This device no longer has a passcode, so the lock can’t check who you are.';

export function LockScreen(): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  const iconName = useSettings((settings) => settings.iconName);
  const isActive = useLock(({ presence }) => presence === 'active');
  const { mutate: ask, data: outcome, error, isIdle, isPending } = useMutation({ mutationFn: unlock });
  const turningOff = useMutation({ mutationFn: setLockEnabled });
  const failure = (error ?? turningOff.error)?.message ?? (outcome === 'failed' ? NOT_CONFIRMED : null);

  useEffect(() => Keyboard.dismiss(), []);
  // Only once: the prompt itself makes the app leave and return, so asking at each return would never end.
  useEffect(() => {
    if (isActive && isIdle) ask();
  }, [isActive, isIdle, ask]);

  return (
    <ScrollView contentContainerStyle={{ flexGrow: 1, paddingTop: top, paddingBottom: bottom }}>
      <View role="main" className="w-full max-w-md grow justify-center gap-4 self-center p-6">
        <View className="grow items-center justify-center gap-2 pb-4 sm:grow-0">
          <AppIcon name={iconName} size={72} />
          <Text variant="title" className="pt-4 text-center">
            Page Extractor is locked
          </Text>
          <Text className="max-w-72 text-center text-muted-foreground">
            {outcome === 'impossible' ? NO_PASSCODE : HOW_TO_UNLOCK}
          </Text>
        </View>
        {failure ? <Alert icon={CircleAlert} tone="destructive" title={failure} /> : null}
        {outcome === 'impossible' ? (
          <Button label="Turn off the lock" icon={LockOpen} onPress={() => turningOff.mutate(false)} />
        ) : (
          <Button label="Unlock" icon={LockOpen} busy={isPending} onPress={() => ask()} />
        )}
      </View>
    </ScrollView>
  );
}
