import { useMutation, useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';

import { DetailList } from '@/components/DetailList';
import { Sheet } from '@/components/Sheet';
import type { SheetState } from '@/components/SheetModal';
import { Text } from '@/components/Text';
import { AuthorizationPad, type PaymentProof, sendAuthorizedRequest } from '@/features/payments';
import { useFormatter } from '@/hooks/useFormatter';
import type { Schemas } from '@/services/api';
import { queryClient } from '@/services/queryClient';
import { playErrorHaptic, playSuccessHaptic } from '@/utils/haptics';

import { formatHomeAddress } from './addresses';
import { describeTariff } from './fees';
import { invalidateParcelQueries, shippingAddressQuery, tariffsQuery } from './queries';
import type { HomeAddress } from './types';

type Props = SheetState & { homeAddress: HomeAddress; onAuthorized?: () => void };
type Submission = { body: Schemas['ForwardingAuthorization']; proof: PaymentProof };

function authorizeForwarding({ body, proof }: Submission) {
  return sendAuthorizedRequest(
    (api, header) => api.PUT('/shipping-address', { params: { header }, body }),
    randomUUID(),
    proof,
  );
}

/** Shows the current tariff for `homeAddress`, and stores both after the PIN or a fingerprint. */
export function ForwardingAuthorizationSheet({
  isOpen,
  onClose,
  homeAddress,
  onAuthorized,
}: Props) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const authorizedTariff = useQuery(shippingAddressQuery).data?.authorizedTariff;
  const tariffs = useQuery({ ...tariffsQuery, refetchOnMount: 'always' });
  const tariff = tariffs.data?.find(({ country }) => country === homeAddress.country);

  const authorization = useMutation({
    mutationFn: authorizeForwarding,
    onSuccess(shippingAddress) {
      playSuccessHaptic();
      queryClient.setQueryData(shippingAddressQuery.queryKey, shippingAddress);
      onClose();
      onAuthorized?.();
    },
    onError: playErrorHaptic,
    onSettled: invalidateParcelQueries,
  });

  function closeSheet() {
    authorization.reset();
    onClose();
  }

  const error = authorization.error ?? tariffs.error;
  const addressText = formatHomeAddress(homeAddress, formatter.formatCountry(homeAddress.country));
  return (
    <Sheet
      title={t('parcels.homeAddress.confirmTitle')}
      isOpen={isOpen}
      onClose={closeSheet}
      isDismissible={!authorization.isPending}
    >
      <Text align="center">{`${homeAddress.recipientName}\n${addressText}`}</Text>
      {tariff && (
        <DetailList isInset details={describeTariff(tariff, t, formatter, authorizedTariff)} />
      )}
      <Text variant="caption" color="textMuted" align="center">
        {t('parcels.homeAddress.consent')}
      </Text>
      <AuthorizationPad
        onAuthorize={(proof) => {
          if (tariff) authorization.mutate({ body: { homeAddress, tariff }, proof });
        }}
        errorMessage={error ? formatter.formatError(error) : undefined}
        isLoading={authorization.isPending || tariffs.isLoading}
        isDisabled={!isOpen || !tariff}
      />
    </Sheet>
  );
}
