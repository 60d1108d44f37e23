import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorBanner } from '@/components/Banner';
import { ListSkeleton } from '@/components/ListSkeleton';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Spinner } from '@/components/Spinner';
import { TextButton } from '@/components/TextButton';
import { UnsavedChangesSheet } from '@/components/UnsavedChangesSheet';
import { navigateBack } from '@/utils/navigation';

import { useSaveWidgetsMutation, useWidgetsQuery, type Widget } from './queries';
import { WidgetEditor } from './WidgetEditor';

export function WidgetEditorScreen() {
  const { t } = useTranslation();
  const query = useWidgetsQuery();
  const mutation = useSaveWidgetsMutation();
  const [draft, setDraft] = useState<Widget[]>();

  useEffect(() => {
    if (mutation.isSuccess) navigateBack();
  }, [mutation.isSuccess]);

  function saveDraft() {
    if (draft) mutation.mutate(draft);
    else navigateBack();
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          title={t('home.editor.title')}
          actions={
            mutation.isPending ? (
              <Spinner />
            ) : (
              <TextButton label={t('common.done')} onPress={saveDraft} />
            )
          }
        >
          <ErrorBanner error={mutation.error} />
        </ScreenHeader>
      }
    >
      <QueryView
        query={query}
        errorTitle={t('home.loadFailed')}
        skeleton={<ListSkeleton hasScreenInset />}
      >
        {(widgets) => <WidgetEditor widgets={draft ?? widgets} onChange={setDraft} />}
      </QueryView>
      <UnsavedChangesSheet hasChanges={draft !== undefined && !mutation.isSuccess} />
    </Screen>
  );
}
