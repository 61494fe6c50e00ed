import { readFileSync } from 'node:fs';
import * as fontkit from 'fontkit';

// Composed Korean text needs no substitution or kerning, and both are slow.
const FEATURES = { ccmp: false, calt: false, liga: false, locl: false, kern: false, mark: false };

// Noto Sans KR has Hanja, which some names need.
function loadFont(weightName) {
  const specifier = `@expo-google-fonts/noto-sans-kr/${weightName}/NotoSansKR_${weightName}.ttf`;
  const file = readFileSync(new URL(import.meta.resolve(specifier)));
  return { file, face: fontkit.create(file) };
}

const fontsByWeight = {
  regular: loadFont('400Regular'),
  medium: loadFont('500Medium'),
  bold: loadFont('700Bold'),
};

const toCodePoints = (text) => [...text].map((character) => character.codePointAt(0));

export function isPrintable(text) {
  const { face } = fontsByWeight.medium;
  return toCodePoints(text).every((codePoint) => face.hasGlyphForCodePoint(codePoint));
}

/** Returns the width of `text` at font size 1. */
export function measureText(text, weight) {
  const { face } = fontsByWeight[weight];
  const glyphs = toCodePoints(text).map((codePoint) => face.glyphForCodePoint(codePoint));
  return glyphs.reduce((width, glyph) => width + glyph.advanceWidth, 0) / face.unitsPerEm;
}

function findParsedFace(fontFile) {
  return Object.values(fontsByWeight).find(({ file }) => file === fontFile).face;
}

/** Returns a PDF font for each weight, subset to the glyphs that `document` uses. */
export async function embedFonts(document) {
  // Parsing the font tables again for each document would take most of the render time.
  document.registerFontkit({ create: findParsedFace });
  const fonts = {};
  for (const [weight, { file }] of Object.entries(fontsByWeight)) {
    fonts[weight] = await document.embedFont(file, { subset: true, features: FEATURES });
  }
  return fonts;
}
