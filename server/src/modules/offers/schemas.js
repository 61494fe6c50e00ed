import { OFFER_STATUSES } from '@naranhi/domain';
import {
  allowNull,
  cursorSchema,
  defineEnum,
  defineList,
  defineObject,
  idParamsSchema,
  timestampSchema,
  typedValueSchema,
  uuidSchema,
} from '../../schemas.js';
import { jobPostSchema } from '../jobPosts/schemas.js';
import { resumeSchema } from '../resumes/schemas.js';

const targetProperties = { jobPostId: uuidSchema, workerId: uuidSchema };

const offerSchema = defineObject({
  id: uuidSchema,
  centerId: uuidSchema,
  jobPostId: uuidSchema,
  workerId: allowNull(uuidSchema),
  status: defineEnum(OFFER_STATUSES),
  jobPost: jobPostSchema,
  resume: allowNull(defineObject(resumeSchema.properties, { phone: typedValueSchema })),
  createdAt: timestampSchema,
});

function defineOfferOperation(operationId) {
  return { operationId, params: idParamsSchema, response: { 200: offerSchema } };
}

export const getOffer = defineOfferOperation('getOffer');
export const acceptOffer = defineOfferOperation('acceptOffer');
export const declineOffer = defineOfferOperation('declineOffer');
export const withdrawOffer = defineOfferOperation('withdrawOffer');

export const sendOffer = {
  ...defineOfferOperation('sendOffer'),
  body: defineObject(targetProperties),
};

export const listOffers = {
  operationId: 'listOffers',
  querystring: defineObject({}, { ...targetProperties, cursor: cursorSchema }),
  response: { 200: defineList(offerSchema) },
};
