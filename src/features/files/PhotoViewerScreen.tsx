import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import ShareIcon from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AuthenticatedImage } from '@/components/AuthenticatedImage';
import { IconButton } from '@/components/IconButton';
import { QueryView } from '@/components/QueryView';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Spinner } from '@/components/Spinner';
import { ThemeContext, themes } from '@/theme';
import { navigateBack } from '@/utils/navigation';

import { createFileQuery } from './queries';
import { useShareFile } from './share';
import type { StoredFile } from './types';
import { ZoomableView } from './ZoomableView';

/** Shows one photo on a dark page in either theme. */
export function PhotoViewerScreen() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { fileId } = useLocalSearchParams<{ fileId: string }>();
  const fileQuery = useQuery(createFileQuery(fileId));

  return (
    <ThemeContext value={themes.dark}>
      <View style={styles.screen}>
        <StatusBar style="light" />
        <QueryView query={fileQuery} errorTitle={t('files.photoFailed')} skeleton={<Spinner />}>
          {({ id, name }) => (
            <ZoomableView onDismiss={navigateBack}>
              {/* The cached thumbnail shows until the original covers it. */}
              <AuthenticatedImage
                fileId={id}
                contentFit="contain"
                style={StyleSheet.absoluteFill}
              />
              <AuthenticatedImage
                fileId={id}
                variant="original"
                accessible
                accessibilityLabel={name}
                contentFit="contain"
                style={StyleSheet.absoluteFill}
              />
            </ZoomableView>
          )}
        </QueryView>
        <View style={[styles.header, { paddingTop: insets.top }]}>
          <ScreenHeader
            title={fileQuery.data?.name ?? t('files.photo')}
            actions={fileQuery.data && <SharePhotoButton file={fileQuery.data} />}
          />
        </View>
      </View>
    </ThemeContext>
  );
}

function SharePhotoButton({ file }: { file: StoredFile }) {
  const { t } = useTranslation();
  const shareRequest = useShareFile();
  if (shareRequest.isPending) return <Spinner />;
  return (
    <IconButton
      icon={ShareIcon}
      label={t('common.share')}
      onPress={() => shareRequest.mutate(file)}
    />
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: themes.dark.colors.background,
  },
  header: {
    position: 'absolute',
    top: 0,
    width: '100%',
    backgroundColor: themes.dark.colors.scrim,
  },
});
