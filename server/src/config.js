import { readEnvironment } from './environment.js';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const LOG_LEVELS = ['trace', 'debug', 'info', 'warn', 'error', 'fatal', 'silent'];

const defineInteger = (defaultValue) => ({ type: 'integer', minimum: 0, default: defaultValue });

export const environmentSchema = {
  type: 'object',
  required: ['DATABASE_URL', 'ENCRYPTION_KEY'],
  properties: {
    DATABASE_URL: {
      type: 'string',
      pattern: '^postgres(ql)?://',
      description: 'a postgres:// URL',
    },
    ENCRYPTION_KEY: {
      type: 'string',
      pattern: '^[0-9a-fA-F]{64}$',
      description: '64 hexadecimal digits, from `openssl rand -hex 32`',
    },
    HOST: { type: 'string', default: '127.0.0.1' },
    PORT: { ...defineInteger(3000), maximum: 65_535 },
    TRUST_PROXY: {
      type: 'string',
      format: 'address-list',
      description: "the reverse proxy's IP addresses or CIDR ranges, separated by commas",
    },
    LOG_LEVEL: {
      enum: LOG_LEVELS,
      default: 'info',
      description: `one of ${LOG_LEVELS.join(', ')}`,
    },
    SIGN_IN_CODES_PER_PHONE_HOUR: defineInteger(5),
    SIGN_IN_CODES_PER_IP_HOUR: defineInteger(100),
    FAXES_PER_ACCOUNT_DAY: defineInteger(50),
    VOICE_UPLOADS_PER_HOUR: defineInteger(20),
    VOICE_WORKER_COUNT: { ...defineInteger(2), minimum: 1 },
    FFMPEG_PATH: { type: 'string', default: 'ffmpeg' },
    JOB_POLL_INTERVAL_MS: defineInteger(2000),
    FAX_RETRY_DELAY_MS: defineInteger(10 * MINUTE_MS),
    FAX_EVENT_TIMEOUT_MS: defineInteger(30 * MINUTE_MS),
    BRANCH_CONFIRMATION_TIMEOUT_MS: defineInteger(48 * HOUR_MS),
  },
};

export function readConfig(environment) {
  const values = readEnvironment(environmentSchema, environment);
  return {
    databaseUrl: values.DATABASE_URL,
    encryptionKey: Buffer.from(values.ENCRYPTION_KEY, 'hex'),
    host: values.HOST,
    port: values.PORT,
    trustProxy: values.TRUST_PROXY ?? false,
    logLevel: values.LOG_LEVEL,
    signInCodesPerPhoneHour: values.SIGN_IN_CODES_PER_PHONE_HOUR,
    signInCodesPerIpHour: values.SIGN_IN_CODES_PER_IP_HOUR,
    faxesPerAccountDay: values.FAXES_PER_ACCOUNT_DAY,
    voiceUploadsPerHour: values.VOICE_UPLOADS_PER_HOUR,
    voiceWorkerCount: values.VOICE_WORKER_COUNT,
    ffmpegPath: values.FFMPEG_PATH,
    jobPollIntervalMs: values.JOB_POLL_INTERVAL_MS,
    faxRetryDelayMs: values.FAX_RETRY_DELAY_MS,
    faxEventTimeoutMs: values.FAX_EVENT_TIMEOUT_MS,
    branchConfirmationTimeoutMs: values.BRANCH_CONFIRMATION_TIMEOUT_MS,
  };
}
