const SIGNATURE_BYTE_COUNT = 8;
const WIDTH_OFFSET = 16;
const HEIGHT_OFFSET = 20;

/** A chunk is its data length (4 bytes), its type (4), its data and a checksum (4). */
function readImageData(png) {
  const dataChunks = [];
  let offset = SIGNATURE_BYTE_COUNT;
  while (offset < png.length) {
    const dataOffset = offset + 8;
    const checksumOffset = dataOffset + png.readUInt32BE(offset);
    const type = png.toString('latin1', offset + 4, dataOffset);
    if (type === 'IDAT') dataChunks.push(png.subarray(dataOffset, checksumOffset));
    offset = checksumOffset + 4;
  }
  return Buffer.concat(dataChunks);
}

/**
 * Embeds a 1-bit gray PNG as a mask that paints only its black pixels. PDF reads the compressed
 * data of a PNG as it is, whereas `embedPng` would decode it and expand it to 24 bits a pixel.
 */
export function embedBilevelPng(document, pngBytes) {
  const png = Buffer.from(pngBytes);
  const width = png.readUInt32BE(WIDTH_OFFSET);
  const height = png.readUInt32BE(HEIGHT_OFFSET);
  const stream = document.context.stream(readImageData(png), {
    Type: 'XObject',
    Subtype: 'Image',
    Width: width,
    Height: height,
    ImageMask: true,
    BitsPerComponent: 1,
    Filter: 'FlateDecode',
    DecodeParms: { Predictor: 15, Colors: 1, BitsPerComponent: 1, Columns: width },
  });
  return document.context.register(stream);
}
