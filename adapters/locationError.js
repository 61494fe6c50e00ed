/** `code` is `location_denied` or `location_unavailable`. */
export class LocationError extends Error {
  constructor(code, options) {
    super(`Cannot read the device position: ${code}`, options);
    this.code = code;
  }
}
