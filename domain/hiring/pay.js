/** In won. The ranges catch a missing digit or the wrong unit; they are not the legal minimum. */
export const PAY_RANGES = {
  hourly: { min: 10_000, max: 100_000 },
  monthly: { min: 200_000, max: 10_000_000 },
};
export const PAY_UNITS = Object.keys(PAY_RANGES);

const PAY_PATTERN = /^(?=\d)(?:(\d+(?:\.\d+)?)만)?(?:(\d)천)?(?:(\d)백)?(\d*)$/;

/** Parses `13,000`, `13000원`, `₩13,000`, `1만 3천 원` or `230만원`. Returns null if invalid. */
export function parsePay(value) {
  const text = String(value).normalize('NFKC').replace(/[\s,]/g, '');
  const match = PAY_PATTERN.exec(text.replace(/^₩|원$/g, ''));
  if (!match) return null;

  const [, tenThousands = 0, thousands = 0, hundreds = 0, ones] = match;
  return Math.round(tenThousands * 10_000) + thousands * 1000 + hundreds * 100 + Number(ones);
}

export function getPayError(value, payUnit) {
  if (String(value).trim() === '') return 'required';
  const pay = parsePay(value);
  if (pay === null) return 'invalid_pay';
  const { min, max } = PAY_RANGES[payUnit];
  return pay < min || pay > max ? `${payUnit}_pay_out_of_range` : null;
}
