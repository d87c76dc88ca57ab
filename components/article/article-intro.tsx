import FileQuestion from 'lucide-react-native/icons/file-question-mark';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { describeByline, describeLength } from '~/lib/article/facts';
import type { Article } from '~/types/article';
import { Alert } from '../ui/alert';
import { Button } from '../ui/button';
import { Text } from '../ui/text';
import { Measure } from './measure';

export interface ArticleIntroProps {
  article: Article;
  wholePage: boolean;
  /** False for a page that has nothing to show under the intro. */
  hasText: boolean;
  onWholePage(): void;
}

export function ArticleIntro({ article, wholePage, hasText, onWholePage }: ArticleIntroProps): ReactElement {
  const { articleFound, wordCount, pageText } = article;
  const byline = describeByline(article);
  const offer = hasText ? 'Here is all the text on the page instead.' : 'The page shows no text. Try its HTML section.';
  return (
    <Measure className="pb-1 pt-1">
      {articleFound ? null : (
        <Alert icon={FileQuestion} tone="warning" title="No main article found" description={offer} className="mt-3" />
      )}
      {byline && !wholePage ? (
        <Text variant="label" selectable className="-mb-2 pt-3">
          {byline}
        </Text>
      ) : null}
      <View className="min-h-11 flex-row flex-wrap items-center gap-x-2">
        <Text variant="detail" className="shrink grow py-2">
          {wholePage ? 'All the text on the page, with its menus and notices' : hasText && describeLength(wordCount)}
        </Text>
        {pageText && !wholePage ? (
          <Button
            label="Whole page"
            icon={FileText}
            variant="ghost"
            size="small"
            className="-mr-3"
            onPress={onWholePage}
          />
        ) : null}
      </View>
    </Measure>
  );
}
