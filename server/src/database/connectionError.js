/** Prints one line that names DATABASE_URL, without its credentials, and exits. */
export function exitOnConnectionError(error) {
  console.error(
    `Cannot connect to PostgreSQL (${error.message || error.code}). Check DATABASE_URL.`,
  );
  process.exit(1);
}
