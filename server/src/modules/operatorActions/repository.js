/** Call in the transaction of the action. `details` holds no personal data. */
export async function logOperatorAction(
  database,
  { operatorId, action, targetId, details = {}, createdAt },
) {
  await database.execute(
    `INSERT INTO operator_actions (operator_id, action, target_id, details, created_at)
     VALUES ($1, $2, $3, $4, $5)`,
    [operatorId, action, targetId, details, createdAt],
  );
}
