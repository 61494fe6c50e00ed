import {
  allowNull,
  cursorSchema,
  defineList,
  defineObject,
  defineText,
  idParamsSchema,
  noContentSchema,
  timestampSchema,
  uuidSchema,
} from '../../schemas.js';

const notificationSchema = defineObject({
  id: uuidSchema,
  type: defineText(60),
  targetId: defineText(60),
  params: { type: 'object', additionalProperties: true },
  createdAt: timestampSchema,
  readAt: allowNull(timestampSchema),
});

export const listNotifications = {
  operationId: 'listNotifications',
  querystring: defineObject({}, { cursor: cursorSchema }),
  response: { 200: defineList(notificationSchema, { unreadCount: { type: 'integer' } }) },
};

export const markNotificationRead = {
  operationId: 'markNotificationRead',
  params: idParamsSchema,
  response: { 204: noContentSchema },
};

export const markAllNotificationsRead = {
  operationId: 'markAllNotificationsRead',
  response: { 204: noContentSchema },
};
