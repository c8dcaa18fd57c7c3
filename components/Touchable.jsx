import { Platform, Pressable, StyleSheet } from 'react-native';

/** The base of everything tappable: it has a role and shows that it was pressed. */
export function Touchable({ label, role = 'button', disabled, onPress, style, ...rest }) {
  // react-native-web answers the space bar only on buttons.
  function pressOnSpace(event) {
    if (event.key !== ' ' || disabled) return;
    event.preventDefault();
    onPress?.();
  }
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      {...(Platform.OS === 'web' && role !== 'button' && { onKeyDown: pressOnSpace })}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.7 } });
