import { readFileSync } from 'node:fs';
import * as fontkit from 'fontkit';

// Noto Sans KR has Hanja, which some names need.
function readFont(weightName) {
  const specifier = `@expo-google-fonts/noto-sans-kr/${weightName}/NotoSansKR_${weightName}.ttf`;
  return readFileSync(new URL(import.meta.resolve(specifier)));
}

const fontFiles = {
  regular: readFont('400Regular'),
  medium: readFont('500Medium'),
  bold: readFont('700Bold'),
};
const valueFont = fontkit.create(fontFiles.medium);

export function isPrintable(text) {
  return [...text].every((character) => valueFont.hasGlyphForCodePoint(character.codePointAt(0)));
}

/** Returns `{ regular, medium, bold }`, each subset to the glyphs that `document` uses. */
export async function embedFonts(document) {
  document.registerFontkit(fontkit);
  const fonts = {};
  for (const [weight, fontFile] of Object.entries(fontFiles)) {
    fonts[weight] = await document.embedFont(fontFile, { subset: true });
  }
  return fonts;
}
