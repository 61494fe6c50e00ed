import { useImperativeHandle } from 'react';

const EMPTY_DRAWING = { strokes: [], dataUrl: null };

/** `setDrawing({ strokes, dataUrl })` sets what the pad holds. */
export function createMockSignaturePad() {
  let drawing = EMPTY_DRAWING;

  function setDrawing(newDrawing) {
    drawing = newDrawing;
  }

  function SignaturePad({ ref, onRead }) {
    useImperativeHandle(ref, () => ({
      readSignature: () => onRead(drawing),
      clearSignature: () => setDrawing(EMPTY_DRAWING),
    }));
    return null;
  }

  return { SignaturePad, setDrawing };
}
