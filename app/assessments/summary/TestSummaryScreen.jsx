import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow, Notice, QueryState, Screen } from '@/components';
import { useAdapters } from '@/contexts/AdaptersContext';
import { useToast } from '@/contexts/ToastContext';
import { useCard } from '@/hooks/useCards';
import { useTestResult } from '@/hooks/useTestResults';
import { buildSummaryContent } from './summaryContent';
import { renderSummaryHtml } from './summaryHtml';
import { SummaryPreview } from './SummaryPreview';

function ExportButton({ content, exportHtml, ...buttonProps }) {
  const { showError } = useToast();
  const { mutate, isPending } = useMutation({
    mutationFn: () => exportHtml(renderSummaryHtml(content)),
    onError: () => showError({ code: 'summary_export_failed' }),
  });
  return <Button isLoading={isPending} onPress={mutate} {...buttonProps} />;
}

export function TestSummaryScreen({ route }) {
  const { t } = useTranslation();
  const { documents } = useAdapters();
  const resultQuery = useTestResult(route.params.resultId);
  const { data: card } = useCard(resultQuery.data?.cardId);
  const content = resultQuery.data && buildSummaryContent(t, resultQuery.data, card);
  const footer = content && (
    <ButtonRow>
      <ExportButton
        variant="secondary"
        icon="share-outline"
        label={t('testSummary.share')}
        content={content}
        exportHtml={documents.shareHtmlAsPdf}
      />
      <ExportButton
        icon="print-outline"
        label={t('testSummary.print')}
        content={content}
        exportHtml={documents.printHtml}
      />
    </ButtonRow>
  );

  return (
    <Screen title={t('testSummary.title')} footer={footer}>
      <QueryState query={resultQuery}>
        {() => (
          <>
            <Notice tone="blue" icon="bulb-outline" message={t('testSummary.tip')} />
            <SummaryPreview content={content} />
            <Notice message={content.notice} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
