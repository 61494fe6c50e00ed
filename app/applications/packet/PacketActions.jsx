import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, Divider, ErrorNotice, ListRow } from '@/components';
import { useAdapters } from '@/contexts/AdaptersContext';
import { getPacketPage, getPacketPdf } from '@/services/packetService';
import { PageViewerSheet } from './PageViewerSheet';

const PDF_ACTIONS = [
  { methodName: 'printPdf', icon: 'print-outline' },
  { methodName: 'sharePdf', icon: 'share-outline' },
];

/** Previews, prints, saves or shares the stored packet of `applicationId`. */
export function PacketActions({ applicationId, pageCount }) {
  const { t } = useTranslation();
  const { documents } = useAdapters();
  const [isPreviewing, setIsPreviewing] = useState(false);
  const pdfAction = useMutation({
    mutationFn: async (methodName) =>
      documents[methodName](await getPacketPdf(applicationId), t('packet.fileName')),
  });
  const details = [
    t('packet.previewHint'),
    pageCount && t('packet.pageCount', { count: pageCount }),
  ];

  return (
    <Card spacing="rows">
      <ListRow
        icon="document-text"
        title={t('packet.preview')}
        description={details.filter(Boolean).join(' · ')}
        onPress={() => setIsPreviewing(true)}
      />
      <Divider />
      <View className="flex-row flex-wrap justify-around pt-2">
        {PDF_ACTIONS.map(({ methodName, icon }) => (
          <Button
            key={methodName}
            variant="text"
            icon={icon}
            label={t(`packet.actions.${methodName}`)}
            isLoading={pdfAction.isPending && pdfAction.variables === methodName}
            onPress={() => pdfAction.mutate(methodName)}
          />
        ))}
      </View>
      {pdfAction.isError && (
        <View className="pb-3">
          <ErrorNotice error={pdfAction.error} />
        </View>
      )}
      {isPreviewing && (
        <PageViewerSheet
          title={t('packet.preview')}
          queryKey={['packetPages', applicationId]}
          getPage={(pageNumber) => getPacketPage(applicationId, pageNumber)}
          onClose={() => setIsPreviewing(false)}
        />
      )}
    </Card>
  );
}
