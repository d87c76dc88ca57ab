import { useLocalSearchParams } from 'expo-router';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Share from 'lucide-react-native/icons/share';
import Tag from 'lucide-react-native/icons/tag';
import { useEffect, useMemo, useState, type ComponentType, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { auditPage } from '~/lib/audit/audit';
import type { Stage } from '~/lib/extraction/extract-page';
import { forgetSectionViews } from '~/stores/section-views';
import { useDueFiles } from '~/stores/use-due-files';
import { useWithMarkup } from '~/stores/use-with-markup';
import type { Extraction, Part } from '~/types/extraction';
import { ArticleSection } from '../article/article-section';
import { AuditSection, type AuditSectionProps } from '../audit/audit-section';
import { HtmlSection } from '../html/html-section';
import { ImagesSection } from '../images/images-section';
import { OfflineFilesDialog } from '../library/offline-files-dialog';
import { SaveButton } from '../library/save-button';
import { ResultTagsDialog } from '../library/result-tags-dialog';
import { LinksSection } from '../links/links-section';
import { ShareDialog } from '../share/share-dialog';
import { WallNotice } from '../sign-in/wall-notice';
import { Button } from '../ui/button';
import { FoldingScreen } from '../ui/folding-screen';
import { ScreenScroll } from '../ui/screen';
import { Skeleton } from '../ui/skeleton';
import { Tabs } from '../ui/tabs';
import { VersionsDialog } from '../versions/versions-dialog';
import { DetailsDialog } from './details-dialog';
import { FontsSection } from './fonts-section';
import { HeadersSection } from './headers-section';
import { MetadataSection } from './metadata-section';
import { openOutside } from './navigation';
import { ResultHeader, ResultTitle } from './result-header';
import { SourcesSection } from './sources-section';
import { StageLine } from './stage-line';

const SECTIONS = {
  Article: { Body: ArticleSection, counts: null },
  Images: { Body: ImagesSection, counts: 'images' },
  Links: { Body: LinksSection, counts: 'links' },
  Fonts: { Body: FontsSection, counts: 'fonts' },
  Sources: { Body: SourcesSection, counts: 'sources' },
  Metadata: { Body: MetadataSection, counts: null },
  Headers: { Body: HeadersSection, counts: null },
  HTML: { Body: HtmlSection, counts: null },
  Audit: { Body: AuditSection, counts: 'findings' },
} satisfies Record<string, { Body: ComponentType<AuditSectionProps>; counts: Part | 'findings' | null }>;

type SectionName = keyof typeof SECTIONS;

/** On a lower screen, such as a phone on its side or with large text, the header would leave no room to read. */
const LEAST_HEIGHT_FOR_HEADER = 440;

export interface ResultViewProps {
  extraction: Extraction;
  /** Set while the result is provisional. */
  stage: Stage | null;
}

export function ResultView({ extraction: stored, stage }: ResultViewProps): ReactElement {
  const extraction = useWithMarkup(stored);
  const audit = useMemo(() => auditPage(extraction), [extraction]);
  const { captured } = useLocalSearchParams<{ captured?: string }>();
  const [section, setSection] = useState<SectionName>(captured ? 'HTML' : 'Article');
  const [dialog, setDialog] = useState<'share' | 'details' | 'files' | 'tags' | 'versions' | null>(null);
  const close = (): void => setDialog(null);
  useEffect(() => () => forgetSectionViews(extraction.id), [extraction.id]);
  useDueFiles(extraction.id);
  const { height, fontScale } = useWindowDimensions();
  const hasHeader = height / fontScale >= LEAST_HEIGHT_FOR_HEADER;
  const provisional = stage !== null;
  const { Body } = SECTIONS[section];
  const choices = Object.entries(SECTIONS).map(([name, { counts }]) => ({
    value: name as SectionName,
    label: name,
    count: counts && !provisional ? (counts === 'findings' ? audit.findings : extraction[counts]).length : undefined,
  }));

  const badges = {
    extraction,
    provisional,
    onOfflineFiles: () => setDialog('files'),
    onVersions: () => setDialog('versions'),
  };
  const header = { ...badges, onDetails: () => setDialog('details') };
  const actions = (
    <>
      <SaveButton extraction={extraction} />
      <Button label="Tags" icon={Tag} variant="ghost" size="icon" onPress={() => setDialog('tags')} />
      <Button
        label="Open in Browser"
        icon={ExternalLink}
        variant="ghost"
        size="icon"
        onPress={() => openOutside(extraction.finalUrl)}
      />
      <Button label="Share" icon={Share} variant="ghost" size="icon" onPress={() => setDialog('share')} />
    </>
  );

  return (
    <FoldingScreen
      title={hasHeader ? undefined : <ResultTitle {...header} />}
      actions={actions}
      header={
        <>
          {hasHeader ? <ResultHeader {...header} /> : null}
          {provisional ? null : <WallNotice page={extraction} />}
          <Tabs<SectionName> label="Parts of the page" choices={choices} value={section} onChange={setSection} />
        </>
      }
      underHeader={section === 'Article'}
    >
      <View role="tabpanel" aria-label={section} className="flex-1">
        {stage && section !== 'Article' ? (
          <ScreenScroll>
            <StageLine stage={stage} />
            <Skeleton />
          </ScreenScroll>
        ) : (
          <Body extraction={extraction} provisional={provisional} audit={audit} onOpenSection={setSection} />
        )}
      </View>
      {dialog === 'share' ? <ShareDialog extractionId={extraction.id} onClose={close} /> : null}
      {dialog === 'details' ? <DetailsDialog {...badges} onClose={close} /> : null}
      {dialog === 'files' ? <OfflineFilesDialog page={extraction} onClose={close} /> : null}
      {dialog === 'tags' ? <ResultTagsDialog page={extraction} onClose={close} /> : null}
      {dialog === 'versions' ? (
        <VersionsDialog address={extraction.finalUrl} opened={provisional ? undefined : extraction} onClose={close} />
      ) : null}
    </FoldingScreen>
  );
}
