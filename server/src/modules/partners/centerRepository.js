const PROFILE_COLUMNS = `id, name, types, address, region_code, neighborhood, lat, lng,
  is_location_exact, phone, open_slots, hours, introduction, highlights`;

export function findProfile(database, centerId) {
  return database.queryRow(`SELECT ${PROFILE_COLUMNS} FROM centers WHERE id = $1`, [centerId]);
}

/** Returns null if `centerId` is not a partner. */
export function updateProfile(database, { centerId, profile, updatedAt }) {
  const { introduction, highlights, hours, openSlots, phone } = profile;
  return database.queryRow(
    `UPDATE centers SET introduction = $2, highlights = $3, hours = $4, open_slots = $5, phone = $6,
       profile_updated_at = $7
     WHERE id = $1 AND is_partner RETURNING ${PROFILE_COLUMNS}`,
    [centerId, introduction, highlights, hours, openSlots, phone, updatedAt],
  );
}

/** Returns null if `centerId` is not a partner. */
export function updatePin(database, { centerId, lat, lng }) {
  return database.queryRow(
    `UPDATE centers SET lat = $2, lng = $3, is_location_exact = true
     WHERE id = $1 AND is_partner RETURNING ${PROFILE_COLUMNS}`,
    [centerId, lat, lng],
  );
}

/** Returns null unless `centerId` is a partner. It then stays one until `transaction` ends. */
export function lockPartnerCenter(transaction, centerId) {
  return transaction.queryRow(
    'SELECT types, is_hidden FROM centers WHERE id = $1 AND is_partner FOR SHARE',
    [centerId],
  );
}

/** Takes `centerId` or `institutionCode`. */
export async function isCenterListed(database, { centerId, institutionCode }) {
  const rowCount = await database.execute(
    'SELECT FROM centers WHERE (id = $1 OR institution_code = $2) AND NOT is_hidden',
    [centerId, institutionCode],
  );
  return rowCount > 0;
}

/** Returns the id of the new center, which is hidden until its claim is approved. */
export async function insertRegisteredCenter(database, center) {
  const { name, types, address, regionCode, neighborhood, lat, lng } = center;
  const { id } = await database.queryRow(
    `INSERT INTO centers (name, types, address, region_code, neighborhood, lat, lng, is_hidden)
     VALUES ($1, $2, $3, $4, $5, $6, $7, true) RETURNING id`,
    [name, types, address, regionCode, neighborhood, lat, lng],
  );
  return id;
}

export async function deleteCenter(database, centerId) {
  await database.execute('DELETE FROM centers WHERE id = $1', [centerId]);
}

export async function grantPartnerStatus(database, { centerId, centerPhone }, grantedAt) {
  await database.execute(
    'UPDATE centers SET is_partner = true, phone = $2, profile_updated_at = $3 WHERE id = $1',
    [centerId, centerPhone, grantedAt],
  );
}

/** Also erases what the partner wrote. */
export async function removePartnerStatus(database, { centerId, listedPhone, listedHours }) {
  await database.execute(
    `UPDATE centers SET is_partner = false, phone = $2, hours = $3, introduction = NULL,
       highlights = '{}', open_slots = NULL, is_location_exact = false, profile_updated_at = NULL
     WHERE id = $1`,
    [centerId, listedPhone, listedHours],
  );
}

/**
 * The center takes `registrationCode`, so that a later import updates it instead of adding a
 * duplicate. A closed center that has the same code keeps it.
 */
export async function publishRegisteredCenter(database, { centerId, registrationCode }) {
  await database.execute(
    `UPDATE centers SET is_hidden = false,
       institution_code =
         CASE WHEN NOT EXISTS (SELECT FROM centers WHERE institution_code = $2) THEN $2 END
     WHERE id = $1`,
    [centerId, registrationCode],
  );
}

/** Changes nothing if an import has listed the center since it was registered. */
export async function hideRegisteredCenter(database, centerId) {
  await database.execute(
    `UPDATE centers SET is_hidden = true, institution_code = NULL
     WHERE id = $1 AND listing_status IS NULL`,
    [centerId],
  );
}
