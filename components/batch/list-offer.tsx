import { useMutation } from '@tanstack/react-query';
import ListPlus from 'lucide-react-native/icons/list-plus';
import type { ReactElement } from 'react';
import { previewList } from '~/stores/import';
import { Button, type ButtonProps } from '../ui/button';
import { showFailure } from '../ui/toasts';
import { ImportDialog } from './import-dialog';

export interface ListOfferProps extends Pick<ButtonProps, 'variant' | 'size' | 'className'> {
  url: string;
  onAdded(): void;
}

/** For an address that is no web page, and may be a sitemap or a feed. */
export function ListOffer({ url, onAdded, ...look }: ListOfferProps): ReactElement {
  const reading = useMutation({ mutationFn: () => previewList(url), onError: showFailure });
  return (
    <>
      <Button
        {...look}
        label="Add its pages to Batch"
        icon={ListPlus}
        busy={reading.isPending}
        onPress={() => reading.mutate()}
      />
      {reading.data ? (
        <ImportDialog
          preview={reading.data}
          onAdded={() => {
            reading.reset();
            onAdded();
          }}
          onClose={reading.reset}
        />
      ) : null}
    </>
  );
}
