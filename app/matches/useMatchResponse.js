import { changeMatchStatus } from '@/services/matchService';
import { useConfirmation } from '../shared';

/** Returns `confirmResponse(match, action)`, where `action` is `accept` or `decline`. */
export function useMatchResponse({ onAccepted } = {}) {
  const { confirmAction, sheetProps } = useConfirmation();

  function confirmResponse(match, action) {
    confirmAction({
      textKey: `requests.${action}`,
      textParams: { name: match.recipient.name },
      isDestructive: action === 'decline',
      sendRequest: () => changeMatchStatus(match.id, action),
      onSuccess: action === 'accept' ? onAccepted : undefined,
    });
  }

  return { confirmResponse, sheetProps };
}
