import { useImperativeHandle, useRef } from 'react';

const CANVAS_STYLE = { position: 'absolute', width: '100%', height: '100%', touchAction: 'none' };

function drawStrokes(canvas, strokes) {
  // Setting the size also clears the canvas.
  canvas.width = canvas.clientWidth;
  canvas.height = canvas.clientHeight;
  const context = canvas.getContext('2d');
  Object.assign(context, { lineWidth: 5, lineCap: 'round', lineJoin: 'round' });
  for (const points of strokes) {
    // The offset gives a dot a length, without which the canvas skips it.
    context.moveTo(points[0].x - 0.1, points[0].y);
    for (const { x, y } of points) context.lineTo(x, y);
  }
  context.stroke();
}

/** A DOM canvas, because react-native-webview has no browser build. */
function SignaturePad({ ref, onStrokeStart, onRead }) {
  const canvasRef = useRef(null);
  const strokesRef = useRef([]);

  useImperativeHandle(ref, () => ({
    readSignature() {
      const strokes = strokesRef.current;
      onRead({ strokes, dataUrl: strokes.length > 0 ? canvasRef.current.toDataURL() : null });
    },
    clearSignature() {
      strokesRef.current = [];
      drawStrokes(canvasRef.current, []);
    },
  }));

  function extendStroke({ nativeEvent: { pointerId, offsetX, offsetY } }) {
    if (!canvasRef.current.hasPointerCapture(pointerId)) return;
    strokesRef.current.at(-1).push({ x: offsetX, y: offsetY });
    drawStrokes(canvasRef.current, strokesRef.current);
  }

  function startStroke(event) {
    canvasRef.current.setPointerCapture(event.pointerId);
    strokesRef.current.push([]);
    extendStroke(event);
    onStrokeStart();
  }

  return (
    <canvas
      ref={canvasRef}
      style={CANVAS_STYLE}
      onPointerDown={startStroke}
      onPointerMove={extendStroke}
    />
  );
}

export function createPreviewSignaturePad() {
  return { SignaturePad };
}
