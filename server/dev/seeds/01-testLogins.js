import { createUser } from '../fixtures/users.js';
import { TEST_PHONES_BY_ROLE } from '../testLogins.js';

export default async function seedTestLogins(dependencies) {
  for (const [role, phone] of Object.entries(TEST_PHONES_BY_ROLE)) {
    await createUser(dependencies, { role, phone });
  }
}
