import { useFormatter } from '@/hooks/useFormatter';

const MAX_BODY_LENGTH = 4000;

/** Counts code points, as the server does. A longer text stays in the field and is not truncated. */
export function useLengthError(text: string): string | undefined {
  const { formatErrorCode } = useFormatter();
  const isTooLong =
    text.length > MAX_BODY_LENGTH && Array.from(text.trim()).length > MAX_BODY_LENGTH;
  return isTooLong
    ? formatErrorCode('message_too_long', { maxLength: MAX_BODY_LENGTH })
    : undefined;
}
