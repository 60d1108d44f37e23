import { useQuery } from '@tanstack/react-query';
import CameraOffIcon from 'lucide-react-native/icons/camera-off';
import FlashlightIcon from 'lucide-react-native/icons/flashlight';
import FlashlightOffIcon from 'lucide-react-native/icons/flashlight-off';
import ScanIcon from 'lucide-react-native/icons/scan';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsScreenVisible } from '@/hooks/useIsScreenVisible';
import { getAdapters } from '@/services/adapters';
import { fixedColors, radius, spacing } from '@/theme';
import { playKeyHaptic } from '@/utils/haptics';

import { EmptyView } from './EmptyView';
import { IconButton } from './IconButton';

type Props = {
  /** Called once for each code, however long it stays in view. */
  onScan: (text: string) => void;
  /** Shown below the preview, unless the camera is denied. */
  children?: ReactNode;
};

function useCameraPermission(): boolean | undefined {
  const hasPromptedRef = useRef(false);
  // The query runs again when the app returns from the system settings, but prompts only once.
  const { data } = useQuery({
    queryKey: ['cameraPermission'],
    queryFn: () => {
      const { camera } = getAdapters();
      if (hasPromptedRef.current) return camera.hasPermission();
      hasPromptedRef.current = true;
      return camera.requestPermission();
    },
    networkMode: 'always',
    staleTime: 0,
    gcTime: 0,
  });
  return data;
}

export function QrCodeScanner({ onScan, children }: Props) {
  const { t } = useTranslation();
  const { camera, systemUi } = getAdapters();
  const isVisible = useIsScreenVisible();
  const hasPermission = useCameraPermission();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const lastTextRef = useRef<string>(undefined);

  useEffect(() => {
    lastTextRef.current = undefined;
  }, [isVisible]);

  function handleScan(text: string) {
    if (text === lastTextRef.current) return;
    lastTextRef.current = text;
    playKeyHaptic();
    onScan(text);
  }

  if (hasPermission === false) {
    return (
      <EmptyView
        icon={CameraOffIcon}
        title={t('scanner.deniedTitle')}
        message={t('scanner.deniedMessage')}
        action={{ label: t('common.openSettings'), onPress: () => void systemUi.openAppSettings() }}
      />
    );
  }
  return (
    <>
      <View style={styles.preview}>
        {hasPermission && isVisible && <camera.Preview isTorchOn={isTorchOn} onScan={handleScan} />}
        <View style={styles.viewfinder}>
          <ScanIcon size="100%" strokeWidth={0.35} color={fixedColors.white} />
        </View>
        <View style={styles.torch}>
          <IconButton
            icon={isTorchOn ? FlashlightOffIcon : FlashlightIcon}
            label={t(isTorchOn ? 'scanner.torchOff' : 'scanner.torchOn')}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        </View>
      </View>
      {children}
    </>
  );
}

const styles = StyleSheet.create({
  preview: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.sheet,
    backgroundColor: fixedColors.ink,
  },
  viewfinder: { width: '85%', aspectRatio: 1, pointerEvents: 'none' },
  torch: { position: 'absolute', right: spacing.lg, bottom: spacing.lg },
});
