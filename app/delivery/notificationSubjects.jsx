// A notification holds no personal data, so the inbox finds the name in the phone's own records.
import { Badge } from '@/components';
import { useApplications } from '@/hooks/useApplications';
import { useCard } from '@/hooks/useCards';

export function CardNameBadge({ targetId }) {
  const { data: card } = useCard(targetId);
  return card ? <Badge icon="person" label={card.name} /> : null;
}

export function ApplicantNameBadge({ targetId }) {
  const { data: applications = [] } = useApplications();
  return <CardNameBadge targetId={applications.find(({ id }) => id === targetId)?.cardId} />;
}
