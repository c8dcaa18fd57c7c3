import vm from 'node:vm';

import { useEffect, useImperativeHandle, useState } from 'react';
import { View } from 'react-native';

/** Stands in for react-native-webview: it runs the page's script, and only strings pass in or out. */
export function WebView({ ref, ...props }) {
  const [{ page, source, onLoad }] = useState(() => {
    const ReactNativeWebView = { postMessage: (data) => props.onMessage({ nativeEvent: { data: String(data) } }) };
    const globals = { ReactNativeWebView, atob, console, crypto, performance };
    return { ...props, page: vm.createContext(globals) };
  });
  useImperativeHandle(ref, () => ({ injectJavaScript: (script) => void vm.runInContext(script, page) }));
  useEffect(() => {
    vm.runInContext(`var window = globalThis; ${source.html.match(/<script>(.*)<\/script>/s)[1]}`, page);
    onLoad();
  }, [page, source, onLoad]);
  return <View testID="web-view" {...props} />;
}
