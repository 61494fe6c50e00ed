import { useTranslation } from 'react-i18next';
import { useRecipientName } from '../assessments/useRecipientName';

/** A null `cardId` is the user. The name is empty while the cards load. */
export function usePersonName(cardId) {
  const { t } = useTranslation();
  const recipientName = useRecipientName(cardId);
  return cardId ? (recipientName ?? '') : t('voice.myself');
}
