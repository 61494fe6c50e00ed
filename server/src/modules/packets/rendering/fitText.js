import { measureText } from './fonts.js';

export const LINE_HEIGHT_RATIO = 1.1;
const FONT_SIZE_STEP = 0.25;

/** Joins measured `tokens` into lines of at most `maxWidth`. Returns null if a token is wider. */
function wrapTokens(tokens, maxWidth) {
  const lines = [];
  for (const token of tokens) {
    if (token.width > maxWidth) return null;
    const line = lines.at(-1);
    if (line && line.width + token.width <= maxWidth) {
      line.text += token.text;
      line.width += token.width;
    } else {
      lines.push({ ...token });
    }
  }
  return lines.map((line) => line.text.trim());
}

/**
 * Returns the `lines` and the largest `fontSize` up to `maxFontSize` at which `text` fits `box`.
 * Lines break between words, or between characters if that allows a larger size.
 */
export function fitText(text, { weight, box, maxFontSize }) {
  const measureToken = (token) => ({ text: token, width: measureText(token, weight) });
  const words = text.split(/(?<= )/).map(measureToken);
  const characters = [...text].map(measureToken);

  for (let fontSize = maxFontSize; fontSize > 0; fontSize -= FONT_SIZE_STEP) {
    const maxLineCount = Math.floor(box.height / (fontSize * LINE_HEIGHT_RATIO));
    for (const tokens of [words, characters]) {
      const lines = wrapTokens(tokens, box.width / fontSize);
      if (lines && lines.length <= maxLineCount) return { lines, fontSize };
    }
  }
  throw new RangeError(`text of length ${text.length} does not fit ${box.width} by ${box.height}`);
}
