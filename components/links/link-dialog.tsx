import Brackets from 'lucide-react-native/icons/brackets';
import Copy from 'lucide-react-native/icons/copy';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Eye from 'lucide-react-native/icons/eye';
import ListPlus from 'lucide-react-native/icons/list-plus';
import ScanText from 'lucide-react-native/icons/scan-text';
import type { ReactElement } from 'react';
import { mayOpen, mayPreview, pageAddressOf } from '~/lib/links/actions';
import { fileTypeOf } from '~/lib/links/address';
import { linkAsMarkdown } from '~/lib/links/export';
import { shownName } from '~/lib/links/tags';
import { useIsOffline } from '~/platform/network';
import { previewPage } from '~/platform/preview';
import type { ExtractionSummary } from '~/types/extraction';
import type { LinkItem } from '~/types/link';
import { extractAndShow, openOutside } from '../result/navigation';
import { copyText } from '../share/copy-text';
import { ActionMenu } from '../ui/action-menu';
import { Dialog } from '../ui/dialog';
import { Text } from '../ui/text';
import { addToBatch } from './commands';
import { LinkBadges } from './link-badges';
import { LinkFacts } from './link-facts';

const ONLY_COPIED = 'This kind of address can be copied, but not opened.';
const NOT_EXTRACTED =
  'This address cannot be extracted from here: it is private, holds a user name, or is not a valid web address.';

export interface LinkDialogProps {
  link: LinkItem;
  page: ExtractionSummary;
  onClose(): void;
}

export function LinkDialog({ link, page, onClose }: LinkDialogProps): ReactElement {
  const obstacle = useIsOffline() && 'Offline';
  const { href } = link;
  const url = pageAddressOf(link, page.finalUrl);
  const note = !mayOpen(link) ? ONLY_COPIED : mayPreview(link) && !url ? NOT_EXTRACTED : null;
  return (
    <Dialog
      title={shownName(link)}
      description={`${link.internal ? 'Internal' : 'External'} link${link.inArticle ? ', in the article' : ''}`}
      onClose={onClose}
    >
      <LinkBadges link={link} pageUrl={page.finalUrl} />
      <LinkFacts link={link} />
      <ActionMenu
        onClose={onClose}
        actions={[
          mayOpen(link) && { label: 'Open', icon: ExternalLink, run: () => openOutside(href) },
          mayPreview(link) && { label: 'Preview', icon: Eye, obstacle, run: () => previewPage(href) },
          { label: 'Copy address', icon: Copy, run: () => copyText('Address', href) },
          { label: 'Copy as Markdown', icon: Brackets, run: () => copyText('Markdown', linkAsMarkdown(link), 'md') },
          url !== null && {
            label: 'Extract this page',
            icon: ScanText,
            obstacle,
            run: () => extractAndShow(url, { desktop: page.desktop }),
          },
          url !== null &&
            !fileTypeOf(link) && { label: 'Add to Batch', icon: ListPlus, run: () => addToBatch(page, [link]) },
        ]}
      />
      {note ? <Text variant="detail">{note}</Text> : null}
    </Dialog>
  );
}
