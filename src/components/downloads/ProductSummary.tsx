import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Artwork } from '@/components/ui/Artwork';
import { Badge } from '@/components/ui/Badge';
import { INELIGIBLE_TEXT } from '@/core/downloads/describeDownloadStatus';
import type { DownloadStatus } from '@/core/downloads/downloadStatus';
import type { ProductDownload } from '@/hooks/useProductDownload';
import type { ColorToken } from '@/theme/colors';
import { sizes, spacing } from '@/theme/dimensions';
import { layoutStyles } from '@/theme/layoutStyles';
import { useWindowLayout } from '@/theme/useWindowLayout';

import { FormatBadge } from './FormatBadge';
import type { ProductTexts } from './productTexts';

// With less room beside the badge, the text moves below it.
const MIN_STATUS_TEXT_WIDTH = 72;
const STATUS_COLORS: Partial<Record<DownloadStatus['kind'], ColorToken>> = {
  downloading: 'accentContent',
  failed: 'errorContent',
};

interface ProductSummaryProps {
  download: ProductDownload;
  texts: ProductTexts;
}

function StatusLine({ download: { format, status }, texts }: ProductSummaryProps) {
  const { hasLargeText } = useWindowLayout();
  if (status.kind === 'ineligible') return <Badge label={INELIGIBLE_TEXT} />;
  return (
    <>
      {format && (
        <FormatBadge format={format} variant={status.kind === 'downloaded' ? 'full' : 'short'} />
      )}
      {texts.statusText ? (
        <AppText
          variant="labelMedium"
          color={STATUS_COLORS[status.kind] ?? 'contentSecondary'}
          tabular
          style={[
            layoutStyles.fillLine,
            { flexBasis: hasLargeText ? 'auto' : MIN_STATUS_TEXT_WIDTH },
          ]}
        >
          {texts.statusText}
        </AppText>
      ) : null}
    </>
  );
}

/** A product's cover, title, artist and download status. It fills a row and handles no presses. */
export function ProductSummary({ download, texts }: ProductSummaryProps) {
  const { hasLargeText } = useWindowLayout();
  const { product, thumbnailUri, status } = download;
  const isIneligible = status.kind === 'ineligible';

  return (
    <View style={layoutStyles.summaryRow}>
      <Artwork uri={thumbnailUri} size={sizes.productCover} radius="medium" dimmed={isIneligible} />
      <View style={styles.texts}>
        <AppText
          variant="titleSmall"
          color={isIneligible ? 'contentSecondary' : 'contentPrimary'}
          numberOfLines={1}
        >
          {product.title}
        </AppText>
        <AppText variant="bodySmall" color="contentSecondary" numberOfLines={hasLargeText ? 2 : 1}>
          {`${product.artistName} · ${texts.caption}`}
        </AppText>
        <View style={styles.statusLine}>
          <StatusLine download={download} texts={texts} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1 },
  statusLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing[6],
    rowGap: spacing[2],
    marginTop: spacing[4],
  },
});
