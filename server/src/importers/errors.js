/** The file cannot be imported. Nothing is written. */
export class ImportFileError extends Error {}

/** One row is invalid. The import skips it and reports the message. */
export class ImportRowError extends Error {}
