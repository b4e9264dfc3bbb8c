import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {useTemporaryFile} from '../api/useTemporaryFile';
import {useServices} from '../context/ServicesContext';
import type {LocalFile} from '../services/files';
import {createStyles, radii, spacing} from '../theme';
import {Card} from './Card';
import {EmptyState} from './EmptyState';
import {ErrorState} from './ErrorState';
import {Row} from './Row';
import {Skeleton, SkeletonBlock} from './Skeleton';
import {Text} from './Text';

const SKELETON_LINE_COUNT = 8;

interface PdfViewerProps {
  download: ReturnType<typeof useTemporaryFile>;
  accessibilityLabel: string;
}

/** Fills a `Screen` with `scroll={false}` with a PDF, or with its loading or error state. */
export function PdfViewer({download, accessibilityLabel}: PdfViewerProps) {
  const {file, error, retry} = download;
  if (error) {
    return <ErrorState error={error} onRetry={retry} />;
  }
  if (!file) {
    return <PdfSkeleton />;
  }
  return (
    <PdfPages
      key={file.path}
      file={file}
      accessibilityLabel={accessibilityLabel}
      onRetry={retry}
    />
  );
}

interface PdfPagesProps {
  file: LocalFile;
  accessibilityLabel: string;
  onRetry: () => void;
}

function PdfPages({file, accessibilityLabel, onRetry}: PdfPagesProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {PdfView} = useServices();
  const [pageNumber, setPageNumber] = useState(1);
  const [pageCount, setPageCount] = useState(0);
  const [isUnreadable, setIsUnreadable] = useState(false);
  const handleError = useCallback(() => setIsUnreadable(true), []);

  if (isUnreadable) {
    return (
      <EmptyState
        icon="document-outline"
        badgeIcon="alert"
        title={t('results.document.unreadableTitle')}
        message={t('results.document.unreadableMessage')}
        secondaryAction={{label: t('common.retry'), onPress: onRetry}}
      />
    );
  }
  return (
    <View style={styles.fill}>
      <PdfView
        file={file}
        accessibilityLabel={accessibilityLabel}
        onLoad={setPageCount}
        onPageChange={setPageNumber}
        onError={handleError}
      />
      {pageCount > 1 && (
        <View style={styles.pageIndicator}>
          <Text
            variant="caption"
            weight="semibold"
            color="background"
            aria-label={t('results.document.pageLabel', {
              pageNumber,
              pageCount,
            })}>
            {t('results.document.page', {pageNumber, pageCount})}
          </Text>
        </View>
      )}
    </View>
  );
}

export function PdfSkeleton() {
  return (
    <Skeleton>
      <Card>
        <Row justify="space-between">
          <SkeletonBlock width="35%" height={32} />
          <SkeletonBlock width="30%" />
        </Row>
        <SkeletonBlock height={72} />
        <SkeletonBlock width="55%" height={20} />
        {Array.from({length: SKELETON_LINE_COUNT}, (_, index) => (
          <SkeletonBlock key={index} />
        ))}
      </Card>
    </Skeleton>
  );
}

const useStyles = createStyles(({colors}) => ({
  fill: {flex: 1},
  pageIndicator: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.text,
    pointerEvents: 'none',
  },
}));
