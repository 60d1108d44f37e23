import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Logo } from '@/components/Logo';
import { Screen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Text } from '@/components/Text';
import { DEFAULT_COUNTRY_CODE } from '@/config/device';
import { useFormatter } from '@/hooks/useFormatter';
import { useIsCompactScreen } from '@/hooks/useIsCompactScreen';
import { useIsFeatureAvailable } from '@/hooks/useIsFeatureAvailable';
import type { Schemas } from '@/services/api';
import { size, spacing } from '@/theme';

import { ContactField } from './ContactField';
import { normalizeContact } from './contacts';
import { requestSignInCode } from './signIn';

const CHANNELS = ['phone', 'email'] as const;

export function SignInScreen() {
  const { t } = useTranslation();
  const { formatError } = useFormatter();
  const isCompact = useIsCompactScreen();
  const [channel, setChannel] = useState<Schemas['ContactChannel']>('phone');
  const { control, handleSubmit, setError } = useForm({
    defaultValues: { phone: '', email: '', countryCode: DEFAULT_COUNTRY_CODE },
  });
  const isAvailable = useIsFeatureAvailable(channel === 'phone' ? 'sms' : 'email');

  const codeRequest = useMutation({
    mutationFn: (destination: string) => requestSignInCode(channel, destination),
    onSuccess: () => router.push('/enter-code'),
    onError: (error) => setError(channel, { message: formatError(error) }),
  });
  const submitDestination = () =>
    void handleSubmit((values) => {
      const destination = normalizeContact(channel, values);
      if (destination && !codeRequest.isPending) codeRequest.mutate(destination);
    })();

  return (
    <Screen
      footer={
        <>
          <Button
            label={t('onboarding.welcome.submit')}
            isDisabled={!isAvailable}
            isLoading={codeRequest.isPending}
            onPress={submitDestination}
          />
          <Text variant="caption" color="textMuted" align="center">
            {t(`onboarding.welcome.${isAvailable ? 'hint' : 'unavailable'}.${channel}`)}
          </Text>
        </>
      }
    >
      <View style={styles.brand}>
        <Logo width={isCompact ? size.button : undefined} />
        <Text role="heading" variant="amountInput">
          Tidewire
        </Text>
        <Text variant="input" color="textMuted" align="center">
          {t('onboarding.welcome.tagline')}
        </Text>
      </View>
      <SegmentedControl
        value={channel}
        onChange={setChannel}
        options={CHANNELS.map((value) => ({
          value,
          label: t(`onboarding.welcome.channel.${value}`),
        }))}
      />
      <ContactField
        isLabelHidden
        key={channel}
        control={control}
        channel={channel}
        onSubmitEditing={submitDestination}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xxxl,
    paddingVertical: spacing.xxl,
  },
});
