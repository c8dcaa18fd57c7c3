import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';

import { useStore } from '@/hooks/useStore';
import { LocalAI } from '@/src/services/localAI';
import { enginePage } from '@/src/services/localAI/translator';

function Page({ html, onLoad, onMessage, onGone }) {
  const view = useRef();
  return (
    <View aria-hidden style={styles.unseen}>
      <WebView
        ref={view}
        source={{ html }}
        // An address outside this list would be handed to the browser, so all pass it and are refused below.
        originWhitelist={['*']}
        onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
        onLoad={() => onLoad((source) => view.current?.injectJavaScript(source))}
        onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
        onError={onGone}
        onContentProcessDidTerminate={onGone}
        onRenderProcessGone={onGone}
      />
    </View>
  );
}

/** The hidden WebView that translation runs in. It exists only while a model is loaded. */
export function EngineView() {
  const page = useStore(enginePage);
  useEffect(() => LocalAI.unload, []);
  return page && <Page key={page.id} {...page} />;
}

// Not zero in size: iOS may suspend a page that takes no room.
const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: 1, height: 1, opacity: 0, overflow: 'hidden', pointerEvents: 'none' },
});
