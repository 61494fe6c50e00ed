import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Card, Notice, QueryState, RowGroup, Screen } from '@/components';
import { getApplication } from '@/services/applicationService';
import { ErasureNotice } from '../ErasureNotice';
import { PacketActions } from '../packet/PacketActions';
import { AnswerRow } from '../review/AnswerRow';
import { summarizeAnswers } from '../review/summarizeAnswers';
import { ApplicationRow } from './ApplicationRow';

/** The read-only answers of an application that is no longer a draft. */
export function ApplicationRecordScreen({ route }) {
  const { applicationId } = route.params;
  const { t } = useTranslation();
  // The response holds resident numbers, so it is dropped when the screen closes.
  const query = useQuery({
    queryKey: ['applications', applicationId, 'record'],
    queryFn: () => getApplication(applicationId),
    gcTime: 0,
  });

  return (
    <Screen title={t('applications.record.title')} onRefresh={query.refetch}>
      <QueryState query={query}>
        {(application) => (
          <>
            <Card spacing="rows">
              <ApplicationRow showsName application={application} />
            </Card>
            <RowGroup>
              {summarizeAnswers(application, t).map(({ step, lines }) => (
                <AnswerRow key={step} step={step} lines={lines} />
              ))}
            </RowGroup>
            {!application.erasedAt && <PacketActions applicationId={applicationId} />}
            <Notice icon="lock-closed-outline" message={t('applications.record.readOnly')} />
            <ErasureNotice application={application} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
