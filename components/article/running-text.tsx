import { Fragment, type ReactElement, type ReactNode } from 'react';
import { Text as NativeText, StyleSheet, View, type StyleProp, type TextStyle } from 'react-native';
import type { Inline, Span } from '~/lib/article/spans';
import { proseScript } from '~/lib/text/scripts';
import { useLook, type Theme } from '../theme/use-look';
import { Text, type TextProps } from '../ui/text';
import { InlinePicture, isInlinePicture, ReaderPicture } from './reader-picture';
import { useReading, type Reading } from './reading-context';

export const CAPTION = 'text-sm text-muted-foreground';

const styles = StyleSheet.create({
  rtl: { writingDirection: 'rtl', textAlign: 'right' },
  ltr: { writingDirection: 'ltr' },
  strong: { fontWeight: '700' },
  em: { fontStyle: 'italic' },
  del: { textDecorationLine: 'line-through' },
  link: { textDecorationLine: 'underline' },
  code: { fontFamily: 'Source Code Pro', fontSize: 14, fontWeight: '400', fontStyle: 'normal' },
  mark: { fontSize: 13, fontWeight: '600' },
});

function styleOf({ strong, em, del, code, href, note }: Span, { color }: Theme): StyleProp<TextStyle> {
  return [
    strong && styles.strong,
    em && styles.em,
    code && [styles.code, { backgroundColor: color('muted') }],
    !!href && [styles.link, { color: color('primary'), textDecorationColor: color('primary', 0.45) }],
    del && styles.del,
    !!note && [styles.mark, { color: color('primary') }],
  ];
}

function renderSpan(span: Span, before: Span | undefined, reading: Reading, theme: Theme): ReactNode {
  const { text, script, picture, href, note, strong, em, del, code } = span;
  if (picture) return <InlinePicture span={span} />;
  // Native text can't be raised or lowered.
  const shown = script ? proseScript(script, text, before?.text.slice(-3) ?? '') : text;
  if (!(href || note || strong || em || del || code)) return shown;
  const link = (href || note) && ({ role: 'link', onPress: () => reading.open(span) } as const);
  return (
    <NativeText style={styleOf(span, theme)} aria-label={note && `Footnote ${text.slice(1, -1)}`} {...link}>
      {shown}
    </NativeText>
  );
}

/** The stretches of text, and the pictures that stand on a line of their own between them. */
function partsOf(spans: Span[], { images }: Reading): (Span | Span[])[] {
  const parts: (Span | Span[])[] = [];
  for (const span of spans) {
    const last = parts.at(-1);
    if (span.picture && !isInlinePicture(span, images.get(span.picture))) parts.push(span);
    else if (Array.isArray(last)) last.push(span);
    else parts.push([span]);
  }
  return parts.map((part) => (Array.isArray(part) ? trimmed(part) : part));
}

/** Without the line breaks that a picture or a cut leaves at the ends. Indentation stays. */
function trimmed(spans: Span[]): Span[] {
  return spans.flatMap((span, index) => {
    const start = index === 0 ? span.text.replace(/^\s*\n|^ (?! )/, '') : span.text;
    const text = index === spans.length - 1 ? start.trimEnd() : start;
    return text || span.picture ? { ...span, text } : [];
  });
}

/** The text and pictures of a paragraph, heading or cell. */
export function RunningText({ content, ...props }: { content: Inline } & Omit<TextProps, 'style'>): ReactElement {
  const reading = useReading();
  const theme = useLook();
  const direction = reading.rtl ? styles.rtl : styles.ltr;
  const parts = partsOf(content.spans(), reading).map((part, index) => {
    if (!Array.isArray(part)) {
      return (
        <View key={`${index} ${part.picture}`} className="gap-2">
          <ReaderPicture span={part} />
          {part.caption ? (
            <Text selectable className={CAPTION} style={direction}>
              {part.caption}
            </Text>
          ) : null}
        </View>
      );
    }
    return part.length ? (
      <Text key={index} selectable style={direction} {...props}>
        {part.map((span, at) => (
          <Fragment key={at}>{renderSpan(span, part[at - 1], reading, theme)}</Fragment>
        ))}
      </Text>
    ) : null;
  });
  return parts.length > 1 ? <View className="gap-2">{parts}</View> : <>{parts}</>;
}
