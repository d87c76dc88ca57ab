import { router } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from './button';
import { classes } from './classes';
import { Text } from './text';

/** On a tablet, a form as wide as the screen would put its labels far from their controls. */
const FORM_COLUMN = 'w-full max-w-2xl self-center';

export interface ScreenProps<Title = string> {
  title?: Title;
  /** Buttons at the end of the top bar. */
  actions?: ReactNode;
  children: ReactNode;
}

export function ScreenFrame({
  children,
  clearsHomeBar,
}: {
  children: ReactNode;
  clearsHomeBar: boolean;
}): ReactElement {
  const { top, right, bottom, left } = useSafeAreaInsets();
  const insets = { paddingTop: top, paddingRight: right, paddingLeft: left, paddingBottom: clearsHomeBar ? bottom : 0 };
  return (
    <View role="main" className="flex-1 items-center bg-background" style={insets}>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1, width: '100%', maxWidth: 1024 }}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

/** One of the four tabs. The tab bar keeps it clear of the home bar. A form's title lines up with its `ScreenScroll`. */
export function TabScreen({ title, actions, children, isForm }: ScreenProps & { isForm?: boolean }): ReactElement {
  return (
    <ScreenFrame clearsHomeBar={false}>
      <View className={classes('min-h-14 flex-row items-center gap-2 px-4 pt-2', isForm && FORM_COLUMN)}>
        <Text variant="title" className="flex-1">
          {title}
        </Text>
        {actions}
      </View>
      {children}
    </ScreenFrame>
  );
}

function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function TopBar({ title, actions }: Omit<ScreenProps<string | ReactElement>, 'children'>): ReactElement {
  return (
    <View className="min-h-14 flex-row items-center gap-1 pl-1 pr-2">
      <Button label="Back" icon={ArrowLeft} variant="ghost" size="icon" onPress={goBack} />
      <View className="flex-1">
        {typeof title === 'string' ? (
          <Text variant="heading" numberOfLines={1}>
            {title}
          </Text>
        ) : (
          title
        )}
      </View>
      {actions}
    </View>
  );
}

/** A screen that slides in over the tabs. */
export function StackScreen({ children, ...bar }: ScreenProps<string | ReactElement>): ReactElement {
  return (
    <ScreenFrame clearsHomeBar>
      <TopBar {...bar} />
      {children}
    </ScreenFrame>
  );
}

/** The body of a screen that is a form or a few cards. */
export function ScreenScroll({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView keyboardShouldPersistTaps="handled">
      <View className={classes('gap-4 p-4', FORM_COLUMN)}>{children}</View>
    </ScrollView>
  );
}
