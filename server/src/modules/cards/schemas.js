import { GRADES, MAX_ADDRESS_LENGTH, MAX_NAME_LENGTH, RELATIONS, SEXES } from '@naranhi/domain';
import {
  allowNull,
  dateSchema,
  defineEnum,
  defineList,
  defineObject,
  defineText,
  idParamsSchema,
  noContentSchema,
  pointProperties,
  regionCodeSchema,
  typedValueSchema,
  uuidSchema,
} from '../../schemas.js';

const cardProperties = {
  name: defineText(MAX_NAME_LENGTH),
  sex: defineEnum(SEXES),
  relation: defineEnum(RELATIONS),
  address: defineText(MAX_ADDRESS_LENGTH),
  regionCode: regionCodeSchema,
  grade: defineEnum(GRADES),
};

const cardSchema = defineObject({
  id: uuidSchema,
  ownerId: uuidSchema,
  ...cardProperties,
  ...pointProperties,
  neighborhood: defineText(20),
  birthDate: dateSchema,
  gradeExpiry: allowNull(dateSchema),
});

export const listCards = { operationId: 'listCards', response: { 200: defineList(cardSchema) } };

export const getCard = {
  operationId: 'getCard',
  params: idParamsSchema,
  response: { 200: cardSchema },
};

export const saveCard = {
  operationId: 'saveCard',
  params: idParamsSchema,
  body: defineObject(
    { ...cardProperties, birthDate: typedValueSchema },
    { ...pointProperties, gradeExpiry: allowNull(typedValueSchema) },
  ),
  response: { 200: cardSchema },
};

export const deleteCard = {
  operationId: 'deleteCard',
  params: idParamsSchema,
  response: { 204: noContentSchema },
};
