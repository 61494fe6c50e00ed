import { getPushText } from './messages.js';
import { deleteDevice, findPendingPush } from './repository.js';

async function sendPush({ database, clock, pushSender }, { notificationId, sessionId }) {
  const push = await findPendingPush(database, { notificationId, sessionId, now: clock.now() });
  if (!push) return;

  const { platform, token, language, type, targetId } = push;
  const message = { ...getPushText(type, language), data: { id: notificationId, type, targetId } };
  const outcome = await pushSender.send({ platform, token }, message);
  if (outcome === 'invalidToken') await deleteDevice(database, token);
}

export const tasks = { sendPush };
