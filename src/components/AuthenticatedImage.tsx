import { Image, type ImageProps } from 'expo-image';
import { memo, useMemo, useState } from 'react';

import { useIsOnline } from '@/hooks/useIsOnline';
import type { Schemas } from '@/services/api';
import { getFileUrl } from '@/services/api/fileUrl';
import { useSessionStore } from '@/store/sessionStore';

const FADE_DURATION_MS = 120;

type Props = Pick<ImageProps, 'style' | 'contentFit' | 'accessible' | 'accessibilityLabel'> & {
  fileId: string;
  variant?: Schemas['FileVariant'];
};

/** Shows an uploaded photo. It is transparent until loaded, and cached for offline use. */
export const AuthenticatedImage = memo(function AuthenticatedImage({
  fileId,
  variant = 'thumbnail',
  ...imageProps
}: Props) {
  const accessToken = useSessionStore((state) => state.credentials?.token);
  const isOnline = useIsOnline();
  const [wasOnline, setWasOnline] = useState(isOnline);
  const [attempt, setAttempt] = useState({ index: 0, hasFailed: false });
  if (isOnline !== wasOnline) {
    setWasOnline(isOnline);
    if (isOnline && attempt.hasFailed) setAttempt({ index: attempt.index + 1, hasFailed: false });
  }
  const source = useMemo(
    () => ({
      uri: getFileUrl(fileId, variant),
      headers: { Authorization: `Bearer ${accessToken}` },
    }),
    [accessToken, fileId, variant],
  );
  if (!accessToken) return null;

  return (
    <Image
      // Remounting retries a failed load after a reconnect.
      key={attempt.index}
      onError={() => setAttempt({ index: attempt.index, hasFailed: true })}
      source={source}
      recyclingKey={source.uri}
      cachePolicy="memory-disk"
      transition={FADE_DURATION_MS}
      {...imageProps}
    />
  );
});
