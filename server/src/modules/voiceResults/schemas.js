import { LANGUAGES, SPEECH_FACTORS, VOICE_BANDS } from '@naranhi/domain';
import {
  allowNull,
  binarySchema,
  defineArray,
  defineEnum,
  defineList,
  defineObject,
  idParamsSchema,
  noContentSchema,
  timestampSchema,
  uuidSchema,
} from '../../schemas.js';

const numberSchema = { type: 'number' };
const intervalProperties = { start: numberSchema, end: numberSchema };
const contextProperties = {
  language: defineEnum(LANGUAGES),
  speechFactors: {
    ...defineArray(defineEnum(SPEECH_FACTORS), SPEECH_FACTORS.length),
    uniqueItems: true,
  },
};

const voiceResultSchema = defineObject({
  id: uuidSchema,
  cardId: allowNull(uuidSchema),
  ...contextProperties,
  estimate: defineEnum(VOICE_BANDS),
  measurements: defineObject({
    meanPauseSeconds: numberSchema,
    pauseRatio: numberSchema,
    syllablesPerSecond: allowNull(numberSchema),
  }),
  timeline: defineObject({
    ...intervalProperties,
    pauses: { type: 'array', items: defineObject(intervalProperties) },
  }),
  methodVersion: { type: 'integer' },
  createdAt: timestampSchema,
});

export const uploadFieldsSchema = defineObject({}, { cardId: uuidSchema, ...contextProperties });

export const uploadBodySchema = defineObject(
  {
    hasVoiceConsent: defineEnum(['true']),
    ambientAudio: binarySchema,
    descriptionAudio: binarySchema,
  },
  { readingAudio: binarySchema, ...uploadFieldsSchema.properties },
);

export const listVoiceResults = {
  operationId: 'listVoiceResults',
  response: { 200: defineList(voiceResultSchema) },
};

export const getVoiceResult = {
  operationId: 'getVoiceResult',
  params: idParamsSchema,
  response: { 200: voiceResultSchema },
};

export const createVoiceResult = {
  operationId: 'createVoiceResult',
  description: 'A failed quality check is a 422 whose `fieldErrors` maps the part to the reason.',
  params: idParamsSchema,
  response: { 200: voiceResultSchema },
};

export const deleteVoiceResult = {
  operationId: 'deleteVoiceResult',
  params: idParamsSchema,
  response: { 204: noContentSchema },
};
