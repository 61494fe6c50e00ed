import { notifyCenter } from '../partners/access.js';
import { lockResume } from '../resumes/repository.js';
import { declineSentOffers } from './repository.js';

export async function handleAccountDeletion({ clock }, { transaction, userId }) {
  // This waits for the offers that are being sent, so the next step includes them.
  await lockResume(transaction, userId);
  for (const offer of await declineSentOffers(transaction, userId)) {
    await notifyCenter(transaction, offer, { type: 'offerCancelled', now: clock.now() });
  }
}
