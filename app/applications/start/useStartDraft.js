import { FORM_TITLES, formatPhone, prefillFromApplication, prefillFromCard } from '@naranhi/domain';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useToast } from '@/contexts/ToastContext';
import { useAccount } from '@/hooks/useAccount';
import { useApplications } from '@/hooks/useApplications';
import { getApplication } from '@/services/applicationService';
import { useDraftWrites } from '../drafts/useDraftWrites';

/** `mutate(formTitle)` creates a prefilled draft for `card` and opens it. */
export function useStartDraft(card) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { phone } = useAccount();
  const { showToast } = useToast();
  const { createDraft } = useDraftWrites();
  const { data: applications = [] } = useApplications();
  const filedSummaries = applications.filter(({ status }) => status !== 'draft');
  const lastSummary = filedSummaries.find(({ cardId }) => cardId === card.id) ?? filedSummaries[0];

  /** When the last application cannot be fetched, as when offline, the card alone prefills. */
  async function buildFormData() {
    const lastApplication = lastSummary && (await getApplication(lastSummary.id).catch(() => null));
    if (lastApplication?.cardId !== card.id) {
      return prefillFromCard(card, formatPhone(phone), lastApplication?.formData);
    }

    showToast(t('applications.start.prefilled'));
    return prefillFromApplication(card, lastApplication.formData);
  }

  return useMutation({
    mutationFn: async (formTitle) =>
      createDraft({ cardId: card.id, ...FORM_TITLES[formTitle], formData: await buildFormData() }),
    onSuccess(applicationId) {
      if (navigation.isFocused()) navigation.replace('ApplicationForm', { applicationId });
    },
  });
}
