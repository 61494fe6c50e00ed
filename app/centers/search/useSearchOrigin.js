import { useMutation } from '@tanstack/react-query';
import { useAdapters } from '@/contexts/AdaptersContext';
import { useSelectedCard } from '@/hooks/useCards';

/** `point` is the phone's position after `locateDevice` succeeds, else the card's, else null. */
export function useSearchOrigin() {
  const { location } = useAdapters();
  const { card, selectCard } = useSelectedCard();
  const mutation = useMutation({ mutationFn: () => location.getCurrentPoint() });

  // Selecting another card, on any screen, returns the search to that card's address.
  const isCurrent = mutation.variables?.cardId === card?.id;
  const devicePoint = isCurrent ? mutation.data : undefined;

  return {
    card,
    point: devicePoint ?? (card && { lat: card.lat, lng: card.lng }),
    isDevicePoint: Boolean(devicePoint),
    isLocating: mutation.isPending,
    locationError: isCurrent ? mutation.error : null,
    locateDevice: () => mutation.mutate({ cardId: card?.id }),
    selectCard(cardId) {
      mutation.reset();
      selectCard(cardId);
    },
  };
}
