import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, IconButton, Notice, QueryPlaceholder, Sheet, Text } from '@/components';
import { PageImage } from './PageImage';

function PageSelector({ pageNumber, pageCount, onChange }) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-3">
      <IconButton
        icon="chevron-back"
        color="purple"
        background="purple"
        label={t('packet.previousPage')}
        disabled={pageNumber === 1}
        onPress={() => onChange(pageNumber - 1)}
      />
      <Text isBold aria-live="polite">{`${pageNumber} / ${pageCount}`}</Text>
      <IconButton
        icon="chevron-forward"
        color="purple"
        background="purple"
        label={t('packet.nextPage')}
        disabled={pageNumber === pageCount}
        onPress={() => onChange(pageNumber + 1)}
      />
    </View>
  );
}

/**
 * Shows fax pages one at a time. `getPage(pageNumber)` resolves to `{ dataUrl, pageCount }`. The
 * pages are held only in memory.
 */
export function PageViewerSheet({ queryKey, getPage, hint, ...sheetProps }) {
  const { t } = useTranslation();
  const [pageNumber, setPageNumber] = useState(1);
  const [isZoomed, setIsZoomed] = useState(false);
  const query = useQuery({
    queryKey: [...queryKey, pageNumber],
    queryFn: () => getPage(pageNumber),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    gcTime: 0,
  });
  const pageCount = query.data?.pageCount;
  const dataUrl = query.isPlaceholderData ? null : query.data?.dataUrl;
  const isUnavailable = !dataUrl && (query.isError || query.isPaused);

  const footer = (
    <View className="flex-row flex-wrap items-center justify-around">
      {pageCount > 1 && (
        <PageSelector pageNumber={pageNumber} pageCount={pageCount} onChange={setPageNumber} />
      )}
      <Button
        variant="text"
        icon={isZoomed ? 'contract' : 'expand'}
        label={t(isZoomed ? 'packet.zoomOut' : 'packet.zoomIn')}
        onPress={() => setIsZoomed(!isZoomed)}
      />
    </View>
  );

  return (
    <Sheet isVisible footer={!isUnavailable && footer} {...sheetProps}>
      {isUnavailable ? (
        <QueryPlaceholder query={query} />
      ) : (
        <>
          {hint ? <Notice message={hint} /> : null}
          <PageImage
            dataUrl={dataUrl}
            label={dataUrl ? t('packet.pageImage', { pageNumber, pageCount }) : t('common.loading')}
            isZoomed={isZoomed}
          />
        </>
      )}
    </Sheet>
  );
}
