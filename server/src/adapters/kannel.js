import { parsePhoneNumberWithError } from 'libphonenumber-js';

const TIMEOUT_MS = 10_000;
const UCS2_CODING = '2';
const ACCEPTED_STATUS = 202;

/** Sends through Kannel's sendsms interface. POST keeps the password and the text out of the URL. */
export function createKannelGateway({ url, user, password, senderNumber }) {
  return {
    async send(phone, text) {
      const response = await fetch(url, {
        method: 'POST',
        headers: {
          'content-type': 'text/plain; charset=UTF-8',
          'x-kannel-username': user,
          'x-kannel-password': password,
          'x-kannel-from': senderNumber,
          'x-kannel-to': parsePhoneNumberWithError(phone, 'KR').number,
          'x-kannel-coding': UCS2_CODING,
        },
        body: text,
        signal: AbortSignal.timeout(TIMEOUT_MS),
      });
      // The body is not reported, because a refusal can quote the phone number.
      await response.body.cancel();
      if (response.status !== ACCEPTED_STATUS) {
        throw new Error(`Kannel responded with status ${response.status}`);
      }
    },
  };
}
