const INVISIBLE_PATTERN = /[\u200b-\u200f\u202a-\u202e\ufeff]/g;
const FULL_WIDTH_PATTERN = /[\uff01-\uff5e]/g;
const DASH_PATTERN = /[\u2010-\u2015\u2212]/g;

const POSTAL_LABEL = String.raw`[([]?(?:우편번호|우)[)\]:.\s]*`;
const LEADING_NOISE_PATTERN = new RegExp(
  String.raw`^(?:대한민국|\[?(?:도로명 ?주소|지번 ?주소|도로명|지번|주소)[\]:\s]|(?:${POSTAL_LABEL})?[([]?(?:\d{5}|\d{3}-\d{3})(?!\d)[)\]]?|[,:\s])+`,
);
// Without a label, a trailing `135-080` is a lot number, not a former postal code.
const TRAILING_POSTAL_CODE_PATTERN = new RegExp(
  String.raw`(?:(?<![가-힣])${POSTAL_LABEL}(?:\d{5}|\d{3}-\d{3})|[([,\s]\d{5})[)\]]?$`,
);
// A trailing jamo is a syllable that the user is still composing.
const TRAILING_NOISE_PATTERN = /(?:대한민국|[,\sㄱ-ㅣ])+$/;

const MAX_NAME_LENGTH = 30;

/** Removes what a pasted address carries besides the address: labels, postal code, country. */
export function cleanAddressText(text) {
  return text
    .replace(INVISIBLE_PATTERN, '')
    .replace(FULL_WIDTH_PATTERN, (character) => character.normalize('NFKC'))
    .replace(DASH_PATTERN, '-')
    .replace(/\s+/g, ' ')
    .replace(LEADING_NOISE_PATTERN, '')
    .replace(TRAILING_NOISE_PATTERN, '')
    .replace(TRAILING_POSTAL_CODE_PATTERN, '')
    .replace(TRAILING_NOISE_PATTERN, '');
}

/** Makes `초전북로 62번길` equal to `초전북로62번길`, and `4·19로` to `4.19로`. */
export function compactName(text) {
  return text.replace(/[\s,.·ㆍ]/g, '');
}

/**
 * Returns each way to cut `text` into a leading compact `name` and the `rest`, longest name first.
 * `isInsideWord` is true if no separator follows the name.
 */
export function listCuts(text) {
  const cuts = [];
  for (let index = Math.min(text.length, MAX_NAME_LENGTH); index > 0; index -= 1) {
    if (!/[가-힣]/.test(text[index - 1])) continue;
    const [head, tail] = [text.slice(0, index), text.slice(index)];
    cuts.push({
      head,
      name: compactName(head),
      rest: tail.replace(/^[\s,.]+/, ''),
      isInsideWord: /^[^\s,.(]/.test(tail),
    });
  }
  return cuts;
}
