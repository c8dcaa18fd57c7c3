import { View } from 'react-native';

const FILL = { position: 'absolute', width: '100%', height: '100%' };

export function ClipPlayer({ uri, label, onFail, style }) {
  return (
    <View style={style}>
      <video aria-label={label} src={uri} controls autoPlay playsInline onError={onFail} style={FILL} />
    </View>
  );
}
