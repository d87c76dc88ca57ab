import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { domainOf } from '~/lib/address/parse-url';
import type { LivePage } from '~/lib/sign-in/live-page';
import type { Notice } from '~/lib/sign-in/live-state';
import { Alert } from '../ui/alert';
import { Button } from '../ui/button';

const NOTICES: Record<Notice['kind'], { title: string; description: string }> = {
  popup: {
    title: 'Pop-up windows can’t open here',
    description: 'A sign-in that needs one can’t finish. Look for another way in, such as email and password.',
  },
  download: { title: 'That is a file, not a page', description: 'Nothing is downloaded from here.' },
  refused: {
    title: 'That address can’t open here',
    description: 'It leads to another app, or from a public page into a private network.',
  },
};

export function LiveNotice({ notice: { kind, url }, page }: { notice: Notice; page: LivePage }): ReactElement {
  return (
    <Alert icon={Info} tone="warning" {...NOTICES[kind]}>
      <View className="flex-row flex-wrap gap-2">
        <Button label="Dismiss" variant="outline" size="small" onPress={page.dismissNotice} />
        {url ? (
          <Button
            label={`Go to ${domainOf(url)}`}
            variant="outline"
            size="small"
            className="shrink"
            onPress={() => page.open(url)}
          />
        ) : null}
      </View>
    </Alert>
  );
}
