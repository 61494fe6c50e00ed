// Building blocks for route schemas.

export const uuidSchema = { type: 'string', format: 'uuid', maxLength: 36 };
export const dateSchema = { type: 'string', format: 'date', pattern: '^[12]', maxLength: 10 };
export const timestampSchema = {
  type: 'string',
  format: 'date-time',
  pattern: '^[12].*T.*:[0-5]\\d(\\.\\d+)?Z$',
  maxLength: 30,
};
export const regionCodeSchema = { type: 'string', pattern: '^\\d{5}$', maxLength: 5 };
export const pointProperties = {
  lat: { type: 'number', minimum: -90, maximum: 90 },
  lng: { type: 'number', minimum: -180, maximum: 180 },
};
export const binarySchema = { type: 'string', format: 'binary' };
export const booleanSchema = { type: 'boolean' };
export const cursorSchema = defineText(400);
export const noContentSchema = { type: 'null', description: 'No content' };
export const idParamsSchema = defineObject({ id: uuidSchema });

/** A date, phone number or resident number as typed, before the domain parses it. */
export const typedValueSchema = defineText(40);

export const errorSchema = {
  $id: 'Error',
  ...defineObject({
    code: { type: 'string' },
    message: { type: 'string' },
    fieldErrors: { type: 'object', additionalProperties: { type: 'string' } },
  }),
};

export function defineText(maxLength) {
  return { type: 'string', maxLength };
}

export function defineInteger(minimum, maximum) {
  return { type: 'integer', minimum, maximum };
}

export function defineEnum(values) {
  return { type: 'string', enum: values };
}

export function defineArray(itemSchema, maxItems) {
  return { type: 'array', items: itemSchema, maxItems };
}

export function allowNull(schema) {
  return { ...schema, nullable: true, ...(schema.enum && { enum: [...schema.enum, null] }) };
}

/** Properties that are not declared are removed from a request and omitted from a response. */
export function defineObject(requiredProperties, optionalProperties = {}) {
  return {
    type: 'object',
    properties: { ...requiredProperties, ...optionalProperties },
    required: Object.keys(requiredProperties),
    additionalProperties: false,
  };
}

export function defineList(itemSchema, extraProperties = {}) {
  return defineObject({
    items: { type: 'array', items: itemSchema },
    nextCursor: allowNull(cursorSchema),
    ...extraProperties,
  });
}
