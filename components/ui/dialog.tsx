import { Content, Description, Overlay, Portal, Root, Title } from '@rn-primitives/dialog';
import X from 'lucide-react-native/icons/x';
import { useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, ScrollView, useWindowDimensions, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCountAsOpenDialog } from './behind-dialogs';
import { Button } from './button';
import { PressShield } from './press-guard';
import { Text } from './text';
import { useIsInFront } from './use-is-in-front';

const MARGIN = 12;
const MAX_WIDTH = 480;

export interface DialogProps {
  title: string;
  description?: string;
  onClose(): void;
  /** It is drawn at the app's root, so it sees only the contexts provided there. */
  children?: ReactNode;
  /** False for content that scrolls by itself, such as a `List` with a height. */
  scrolls?: boolean;
}

function ShownDialog({ title, description, onClose, children, scrolls = true }: DialogProps): ReactElement {
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  const width = Math.min(MAX_WIDTH, window.width - 2 * MARGIN);
  const maxHeight = window.height - insets.top - insets.bottom - 2 * MARGIN;
  const body = <View className="gap-3 px-4 pb-4">{children}</View>;
  useCountAsOpenDialog();
  // A keyboard that is already up would cover it, since only later ones are avoided.
  useLayoutEffect(() => Keyboard.dismiss(), []);

  return (
    <Root open onOpenChange={onClose} className="absolute">
      <Portal>
        <View
          className="absolute inset-0 items-center justify-end web:fixed sm:justify-center"
          style={{ paddingTop: insets.top + MARGIN, paddingBottom: insets.bottom + MARGIN }}
        >
          {/* Beside the content, which claims no touch either: a phone scrolls nothing inside a view that does. */}
          <Overlay
            tabIndex={-1}
            closeOnPress={false}
            onPress={onClose}
            className="absolute inset-0 bg-black/70 web:cursor-default"
          />
          <KeyboardAvoidingView behavior="padding" style={{ flexShrink: 1 }}>
            <Animated.View entering={FadeIn.duration(150)} style={{ flexShrink: 1 }}>
              <Content
                className="shrink rounded-2xl border border-border bg-card"
                style={{ width, maxHeight }}
                onStartShouldSetResponder={undefined}
                // In a browser, a tap on the shield would count as one outside.
                onInteractOutside={(event) => event.preventDefault()}
              >
                <View className="flex-row items-start gap-2 pb-2 pl-4 pr-1.5 pt-1.5">
                  <View className="flex-1 gap-1 pt-2">
                    {/* Phones ignore `asChild` here and nest the two, and then only the outer limit counts. */}
                    <Title asChild numberOfLines={3}>
                      <Text variant="heading">{title}</Text>
                    </Title>
                    {description ? (
                      <Description asChild>
                        <Text variant="detail">{description}</Text>
                      </Description>
                    ) : null}
                  </View>
                  <Button label="Close" icon={X} variant="ghost" size="icon" onPress={onClose} />
                </View>
                {scrolls ? <ScrollView keyboardShouldPersistTaps="handled">{body}</ScrollView> : body}
              </Content>
            </Animated.View>
          </KeyboardAvoidingView>
          <PressShield />
        </View>
      </Portal>
    </Root>
  );
}

/**
 * Open for as long as it is mounted, at the bottom of a phone, within a thumb's reach. While its screen is covered it
 * waits unseen, and its content is then mounted anew: the caller keeps what was typed.
 */
export function Dialog(props: DialogProps): ReactNode {
  return useIsInFront() ? <ShownDialog {...props} /> : null;
}
