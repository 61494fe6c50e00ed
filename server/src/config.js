import envSchema from 'env-schema';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;

const defineInteger = (defaultValue) => ({ type: 'integer', minimum: 0, default: defaultValue });

const environmentSchema = {
  type: 'object',
  required: ['DATABASE_URL', 'ENCRYPTION_KEY'],
  properties: {
    DATABASE_URL: { type: 'string' },
    ENCRYPTION_KEY: { type: 'string', pattern: '^[0-9a-fA-F]{64}$' },
    HOST: { type: 'string', default: '127.0.0.1' },
    PORT: defineInteger(3000),
    LOG_LEVEL: { type: 'string', default: 'info' },
    SIGN_IN_CODES_PER_PHONE_HOUR: defineInteger(5),
    SIGN_IN_CODES_PER_IP_HOUR: defineInteger(100),
    VOICE_UPLOADS_PER_HOUR: defineInteger(20),
    JOB_POLL_INTERVAL_MS: defineInteger(2000),
    FAX_RETRY_DELAY_MS: defineInteger(10 * MINUTE_MS),
    FAX_EVENT_TIMEOUT_MS: defineInteger(30 * MINUTE_MS),
    BRANCH_CONFIRMATION_TIMEOUT_MS: defineInteger(48 * HOUR_MS),
  },
};

export function readConfig(environment) {
  const values = envSchema({ schema: environmentSchema, data: environment, env: false });
  return {
    databaseUrl: values.DATABASE_URL,
    encryptionKey: Buffer.from(values.ENCRYPTION_KEY, 'hex'),
    host: values.HOST,
    port: values.PORT,
    logLevel: values.LOG_LEVEL,
    signInCodesPerPhoneHour: values.SIGN_IN_CODES_PER_PHONE_HOUR,
    signInCodesPerIpHour: values.SIGN_IN_CODES_PER_IP_HOUR,
    voiceUploadsPerHour: values.VOICE_UPLOADS_PER_HOUR,
    jobPollIntervalMs: values.JOB_POLL_INTERVAL_MS,
    faxRetryDelayMs: values.FAX_RETRY_DELAY_MS,
    faxEventTimeoutMs: values.FAX_EVENT_TIMEOUT_MS,
    branchConfirmationTimeoutMs: values.BRANCH_CONFIRMATION_TIMEOUT_MS,
  };
}
