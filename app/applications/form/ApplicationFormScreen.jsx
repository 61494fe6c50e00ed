import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryPlaceholder, QueryState, Screen } from '@/components';
import { useCard } from '@/hooks/useCards';
import { useDraft } from '../drafts/useDraft';
import { DraftEditor } from './DraftEditor';

export function ApplicationFormScreen({ navigation, route }) {
  const { applicationId } = route.params;
  const { t } = useTranslation();
  const { draft, loadQuery, isSubmitted } = useDraft(applicationId);
  const cardQuery = useCard(draft?.cardId);

  useEffect(() => {
    if (isSubmitted && navigation.isFocused()) {
      navigation.replace('ApplicationStatus', { applicationId });
    }
  }, [applicationId, isSubmitted, navigation]);

  if (draft && cardQuery.data) {
    return <DraftEditor key={draft.id} draft={draft} card={cardQuery.data} />;
  }
  return (
    <Screen title={t('applications.form.title')}>
      {draft ? <QueryState query={cardQuery} /> : <QueryPlaceholder query={loadQuery} />}
    </Screen>
  );
}
