import { Text } from './Text';

type Props = { message: string | undefined; align?: 'center' };

export function FieldError({ message, align }: Props) {
  if (!message) return null;
  return (
    <Text role="alert" aria-live="polite" variant="caption" color="error" align={align}>
      {message}
    </Text>
  );
}
