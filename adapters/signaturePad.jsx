import { useImperativeHandle, useRef } from 'react';
import SignatureCanvas from 'react-native-signature-canvas';

// The screen draws the frame and the buttons.
const WEB_STYLE = `
  .m-signature-pad, .m-signature-pad--body, .m-signature-pad--body canvas {
    border: none;
    box-shadow: none;
  }
  .m-signature-pad--footer { display: none; }`;

/**
 * Fills its parent. `ref.readSignature()` calls `onRead({ strokes, dataUrl })`, where `dataUrl` is a
 * PNG cropped to the ink, or null for an empty pad.
 */
function SignaturePad({ ref, onStrokeStart, onRead }) {
  const canvasRef = useRef(null);
  const strokesRef = useRef([]);

  useImperativeHandle(ref, () => ({
    readSignature: () => canvasRef.current.getData(),
    clearSignature: () => canvasRef.current.clearSignature(),
  }));

  // The WebView returns the strokes and the image in separate messages.
  function requestImage(pointGroupsJson) {
    strokesRef.current = JSON.parse(pointGroupsJson).map(({ points }) => points);
    canvasRef.current.readSignature();
  }

  return (
    <SignatureCanvas
      ref={canvasRef}
      trimWhitespace
      imageType="image/png"
      minWidth={1.8}
      maxWidth={3.2}
      webStyle={WEB_STYLE}
      onBegin={onStrokeStart}
      onGetData={requestImage}
      onOK={(dataUrl) => onRead({ strokes: strokesRef.current, dataUrl })}
      onEmpty={() => onRead({ strokes: [], dataUrl: null })}
    />
  );
}

export function createSignaturePad() {
  return { SignaturePad };
}
