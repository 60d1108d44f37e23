import { useAnnouncement } from '@/hooks/useAnnouncement';

import { Text } from './Text';

type Props = { message: string | undefined; align?: 'center' };

export function FieldError({ message, align }: Props) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Text role="alert" variant="caption" color="error" align={align}>
      {message}
    </Text>
  );
}
