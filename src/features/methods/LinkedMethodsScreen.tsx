import { router } from 'expo-router';
import CreditCardIcon from 'lucide-react-native/icons/credit-card';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ConnectivityBanner } from '@/components/ConnectivityBanner';
import { EmptyView } from '@/components/EmptyView';
import { ListGroup } from '@/components/ListGroup';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { useIsOnline } from '@/hooks/useIsOnline';

import { MethodActionsSheet } from './MethodActionsSheet';
import { MethodListItem } from './MethodListItem';
import { ProviderGate } from './ProviderGate';
import { type LinkedMethod, useAddCardMutation, useLinkedMethodsQuery } from './queries';

export function LinkedMethodsScreen() {
  const { t } = useTranslation();
  const query = useLinkedMethodsQuery();
  const isOnline = useIsOnline();
  const cardSetup = useAddCardMutation();
  const [selection, setSelection] = useState<{ method: LinkedMethod; isOpen: boolean }>();

  function renderSection(kind: LinkedMethod['kind']) {
    const methods = query.data?.filter((method) => method.kind === kind) ?? [];
    if (methods.length === 0) return null;
    return (
      <Section title={t(`methods.sections.${kind}`)}>
        <ListGroup>
          {methods.map((method) => (
            <MethodListItem
              key={method.id}
              method={method}
              onPress={() => setSelection({ method, isOpen: true })}
            />
          ))}
        </ListGroup>
      </Section>
    );
  }

  return (
    <ProviderGate title={t('methods.title')}>
      <Screen
        isRefreshable
        header={
          <ScreenHeader title={t('methods.title')}>
            <ConnectivityBanner updatedAtMs={query.dataUpdatedAt} />
            <ErrorBanner error={cardSetup.error} />
          </ScreenHeader>
        }
        footer={
          isOnline &&
          query.data && (
            <>
              <Button
                variant="secondary"
                label={t('methods.linkWallet')}
                onPress={() => router.push('/methods/link-wallet')}
              />
              <Button
                label={t('methods.addCard')}
                isLoading={cardSetup.isPending}
                onPress={cardSetup.mutate}
              />
            </>
          )
        }
      >
        <QueryView query={query} errorTitle={t('methods.loadFailed')}>
          {(methods) =>
            methods.length === 0 ? (
              <EmptyView
                icon={CreditCardIcon}
                title={t('methods.emptyTitle')}
                message={t('methods.emptyMessage')}
              />
            ) : (
              <>
                {renderSection('card')}
                {renderSection('ewallet')}
                <Text variant="caption" color="textMuted" align="center">
                  {t('methods.securityNote')}
                </Text>
              </>
            )
          }
        </QueryView>
      </Screen>
      {selection && (
        <MethodActionsSheet
          {...selection}
          onClose={() => setSelection({ ...selection, isOpen: false })}
        />
      )}
    </ProviderGate>
  );
}
