import { useTranslation } from 'react-i18next';
import { Notice, QueryState, Screen } from '@/components';
import { useSelectedCard } from '@/hooks/useCards';
import { useCenter } from '@/hooks/useCenter';
import { CenterActions } from './CenterActions';
import { CenterEvaluation } from './CenterEvaluation';
import { CenterFacts } from './CenterFacts';
import { CenterHeader } from './CenterHeader';
import { CenterIntroduction } from './CenterIntroduction';
import { CenterLocation } from './CenterLocation';
import { CenterService } from './CenterService';

export function CenterDetailScreen({ route }) {
  const { t } = useTranslation();
  const { card: selectedCard } = useSelectedCard();
  const { centerId, cardId = selectedCard?.id } = route.params;
  const query = useCenter(centerId);
  const hasActions = query.data && query.error?.status !== 404;

  return (
    <Screen
      title={t('centers.detail.title')}
      footer={hasActions && <CenterActions center={query.data} cardId={cardId} />}
      onRefresh={query.refetch}
    >
      <QueryState query={query}>
        {(center) => (
          <>
            <CenterHeader center={center} />
            <CenterIntroduction center={center} />
            <CenterFacts center={center} />
            {center.types.map((type) => (
              <CenterService
                key={type}
                cardId={cardId}
                service={center.services.find((service) => service.type === type) ?? { type }}
              />
            ))}
            <CenterEvaluation evaluations={center.evaluations} />
            <CenterLocation center={center} />
            <Notice message={t('centers.detail.source')} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
