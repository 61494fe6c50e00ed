import { useTranslation } from 'react-i18next';
import { useCard } from '@/hooks/useCards';

/** Returns the polite form of the card's name, or null if there is no such card. */
export function useRecipientName(cardId) {
  const { t } = useTranslation();
  const { data: card } = useCard(cardId);
  return card ? t('common.personName', { name: card.name }) : null;
}
