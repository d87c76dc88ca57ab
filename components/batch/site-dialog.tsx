import { useMutation } from '@tanstack/react-query';
import Globe from 'lucide-react-native/icons/globe';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Tag from 'lucide-react-native/icons/tag';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Cancelled } from '~/lib/async/scope';
import { httpFallback } from '~/lib/extraction/http-fallback';
import { siteFormSchema, type SiteForm } from '~/lib/site/form';
import type { OpenedSite } from '~/lib/site/open-site';
import { useIsOffline } from '~/platform/network';
import { addSite, addSiteTask } from '~/stores/sites';
import { OfflineBanner } from '../extract/offline-banner';
import { Button } from '../ui/button';
import { Dialog } from '../ui/dialog';
import { DialogInput } from '../ui/dialog-input';
import type { InputProps } from '../ui/input';
import { ProgressRow } from '../ui/progress-row';

export interface SiteDialogProps {
  /** The caller keeps it, so that closing loses nothing. */
  form: SiteForm;
  onChange(change: Partial<SiteForm>): void;
  onAdded(opened: OpenedSite): void;
  onClose(): void;
}

export function SiteDialog({ form, onChange, onAdded, onClose }: SiteDialogProps): ReactElement {
  const offline = useIsOffline();
  const [hasTried, setHasTried] = useState(false);
  const checked = siteFormSchema.safeParse(form);
  const adding = useMutation({
    mutationFn: (address: string) => addSite(address, siteFormSchema.parse(form)),
    onSuccess: onAdded,
  });
  const failure = adding.error instanceof Cancelled ? null : adding.error;
  const httpUrl = httpFallback(form.address, failure);
  const isAdding = addSiteTask.useIsRunning();
  const cancel = (): void => void addSiteTask.cancel();

  function submit(): void {
    setHasTried(true);
    if (checked.success && !offline && !isAdding) adding.mutate(form.address);
  }

  const field = (name: keyof SiteForm): Partial<InputProps> & { typed: string } => ({
    typed: form[name],
    error: hasTried ? checked.error?.issues.find(({ path }) => path[0] === name)?.message : null,
    returnKeyType: 'done',
    onSubmitEditing: submit,
    onChangeText(text) {
      onChange({ [name]: text });
      if (failure) adding.reset();
    },
  });

  return (
    <Dialog
      title="Add a whole site"
      description="Saves every page in the address’s folder and below it."
      onClose={() => {
        cancel();
        onClose();
      }}
    >
      {offline ? <OfflineBanner /> : null}
      <DialogInput
        {...field('address')}
        {...(failure && { error: failure.message })}
        label="Site address"
        icon={Globe}
        placeholder="docs.example.org/guide/"
        inputMode="url"
        autoFocus={!form.address}
      />
      {httpUrl ? (
        <Button label="Try http://" icon={LockOpen} variant="outline" onPress={() => adding.mutate(httpUrl)} />
      ) : null}
      <View className="flex-row flex-wrap gap-3">
        <DialogInput {...field('maxPages')} label="Page limit" inputMode="numeric" className="grow basis-28" />
        <DialogInput {...field('tags')} label="Tags" icon={Tag} placeholder="Optional" className="grow-[3] basis-44" />
      </View>
      {isAdding ? (
        <ProgressRow label="Reading robots.txt and sitemaps" done={0} total={0} onCancel={cancel} />
      ) : (
        <Button label="Add site" disabled={offline} onPress={submit} />
      )}
    </Dialog>
  );
}
