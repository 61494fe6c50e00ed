import { act, render } from '@testing-library/react-native';
import { createRef } from 'react';
import { createSignaturePad } from '@/adapters/signaturePad';

// Only the WebView is mocked, so these tests run react-native-signature-canvas's own protocol.
const mockWebView = { injectJavaScript: jest.fn(), recordProps: jest.fn() };
jest.mock('react-native-webview', () => ({
  WebView({ ref, ...props }) {
    require('react').useImperativeHandle(ref, () => mockWebView);
    mockWebView.recordProps(props);
    return null;
  },
}));

const { SignaturePad } = createSignaturePad();
const getWebViewProps = () => mockWebView.recordProps.mock.lastCall[0];
const postMessage = (data) => act(() => getWebViewProps().onMessage({ nativeEvent: { data } }));

/** Returns the drawing that the pad reports when the page replies with these two messages. */
async function readSignature(pointGroups, imageMessage) {
  const padRef = createRef();
  const onRead = jest.fn();
  await render(<SignaturePad ref={padRef} onRead={onRead} />);

  padRef.current.readSignature();
  expect(mockWebView.injectJavaScript).toHaveBeenLastCalledWith('getData();true;');
  await postMessage(JSON.stringify(pointGroups));
  expect(mockWebView.injectJavaScript).toHaveBeenLastCalledWith('readSignature();true;');
  await postMessage(imageMessage);
  return onRead.mock.lastCall[0];
}

test('reads the strokes and the PNG', async () => {
  const points = [{ x: 1, y: 2 }];
  const dataUrl = 'data:image/png;base64,AAAA';

  expect(await readSignature([{ points }], dataUrl)).toEqual({ strokes: [points], dataUrl });
});

test('reads an untouched pad as having no image', async () => {
  expect(await readSignature([], 'EMPTY')).toEqual({ strokes: [], dataUrl: null });
});

test('does not let the WebView scroll', async () => {
  await render(<SignaturePad />);

  expect(getWebViewProps().scrollEnabled).toBe(false);
});
