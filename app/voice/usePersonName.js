import { useTranslation } from 'react-i18next';
import { useCard } from '@/hooks/useCards';

/** A null `cardId` is the user. The name is empty while the cards load. */
export function usePersonName(cardId) {
  const { t } = useTranslation();
  const { data: card } = useCard(cardId);
  if (!cardId) return t('voice.myself');
  return card ? t('common.personName', { name: card.name }) : '';
}
