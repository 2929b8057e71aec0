import { fireEvent, render, screen } from '@testing-library/react-native';

import { NativeDocumentView } from '../NativeDocumentView';

const mockPostMessage = jest.fn();

jest.mock('../../../../../assets/generated/viewer.html', () => 1);
jest.mock('expo-asset', () => ({ useAssets: () => [[{ localUri: 'file:///viewer.html' }], undefined] }));
jest.mock('react-native-webview', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');
  return {
    WebView({ ref, ...props }) {
      useImperativeHandle(ref, () => ({ postMessage: mockPostMessage }));
      return <View {...props} />;
    },
  };
});

const content = { mime: 'application/pdf', base64: 'JVBERi0=' };

function renderView() {
  const onResult = jest.fn();
  render(<NativeDocumentView content={content} label="Visa" onResult={onResult} />);
  return { onResult, webView: screen.getByLabelText('Visa') };
}

it('posts the file to the page once the page is ready', () => {
  fireEvent(renderView().webView, 'message', { nativeEvent: { data: '{"type":"ready"}' } });

  expect(mockPostMessage).toHaveBeenCalledWith(JSON.stringify(content));
});

it("forwards the page's result", () => {
  const { webView, onResult } = renderView();

  fireEvent(webView, 'message', { nativeEvent: { data: '{"type":"loaded","pageCount":3}' } });

  expect(onResult).toHaveBeenCalledWith({ type: 'loaded', pageCount: 3 });
});

it('reports a terminated render process', () => {
  const { webView, onResult } = renderView();

  fireEvent(webView, 'renderProcessGone');

  expect(onResult).toHaveBeenCalledWith({ type: 'failed', reason: 'viewerUnavailable' });
});
