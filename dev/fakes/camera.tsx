import { StyleSheet, View } from 'react-native';

import { TextField } from '@/components/TextField';
import type { Camera, CameraPreviewProps } from '@/services/adapters/core';
import { spacing } from '@/theme';

import { fakeDevice } from './fakeDevice';

function FakeCameraPreview({ onScan }: CameraPreviewProps) {
  return (
    <View style={styles.preview}>
      <TextField
        isLabelHidden
        label="Fake camera: QR code text"
        onSubmitEditing={(event) => onScan(event.nativeEvent.text)}
      />
    </View>
  );
}

export const fakeCamera: Camera = {
  hasPermission: () => Promise.resolve(fakeDevice.isCameraAllowed),
  requestPermission: () => Promise.resolve(fakeDevice.isCameraAllowed),
  Preview: FakeCameraPreview,
};

const styles = StyleSheet.create({
  preview: { position: 'absolute', top: spacing.lg, left: spacing.lg, right: spacing.lg },
});
