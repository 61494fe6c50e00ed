// The entry point of a server under test. Its FaxSender is the simulator at FAX_SIMULATOR_URL.
import { readDevConfig } from '../dev/config.js';
import { createFakePushSender } from '../dev/fakes/pushSender.js';
import { createFakeSmsGateway } from '../dev/fakes/smsGateway.js';
import { createFakeVoiceScorer } from '../dev/fakes/voiceScorer.js';
import { createRequestSender } from '../dev/requestSender.js';
import { buildApp } from '../src/app.js';
import { systemClock } from '../src/clock.js';
import { createDatabase } from '../src/database/pool.js';
import { createLogger } from '../src/logger.js';
import { serveApp } from '../src/serve.js';

const sendRequest = createRequestSender(process.env.FAX_SIMULATOR_URL);
let eventListener;

const faxSender = {
  async send(_faxNumber, pdf) {
    return (await sendRequest('POST', '/jobs', { applicationId: pdf.toString() })).faxId;
  },
  getStatus: async (faxId) => (await sendRequest('GET', `/jobs/${faxId}`)).status,
  cancel: (faxId) => sendRequest('DELETE', `/jobs/${faxId}`),
  subscribe(listener) {
    eventListener = listener;
  },
};

const config = readDevConfig();
const logger = createLogger(config);
const app = buildApp({
  config,
  logger,
  database: createDatabase(config, logger),
  clock: systemClock,
  faxSender,
  smsGateway: createFakeSmsGateway(logger),
  pushSender: createFakePushSender(logger),
  voiceScorer: createFakeVoiceScorer(),
});
app.post('/dev/fax-events', { config: { isPublic: true } }, async (request) => ({
  isRecorded: await eventListener(request.body),
}));

process.on('disconnect', () => process.exit(1));
process.send({ url: await serveApp(app) });
