import { Text } from './Text';

/** An error beside the thing that caused it. Draws nothing without one. */
export function ErrorText({ children, ...rest }) {
  if (!children) return null;
  return (
    <Text variant="label" color="error" role="alert" aria-live="polite" {...rest}>
      {children}
    </Text>
  );
}
