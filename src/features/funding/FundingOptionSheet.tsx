import { router } from 'expo-router';
import PlusIcon from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { IconBadge } from '@/components/IconBadge';
import { PickerSheet } from '@/components/PickerSheet';
import type { SheetState } from '@/components/SheetModal';

import { describeOption } from './fundingOptions';
import type { FundingForm } from './useFundingForm';

type Props = SheetState & { form: FundingForm; onAddCard: () => void };

export function FundingOptionSheet({ form, onAddCard, ...sheetState }: Props) {
  const { t } = useTranslation();
  const existingOptions = form.options.map((option) => {
    const { icon, ...texts } = describeOption(option, form.direction, t);
    return { ...texts, value: option.key, leading: <IconBadge icon={icon} /> };
  });
  const linkingOptions = (['card', 'ewallet'] as const)
    .filter((channel) => form.channels.includes(channel))
    .map((channel) => ({
      value: channel,
      title: t(channel === 'card' ? 'methods.addCard' : 'methods.linkWallet'),
      leading: <IconBadge icon={PlusIcon} tone="neutral" />,
    }));

  function handleSelect(value: string) {
    if (value === 'card') onAddCard();
    else if (value === 'ewallet') router.push('/methods/link-wallet');
    else form.selectOption(value);
  }

  return (
    <PickerSheet
      {...sheetState}
      title={t('funding.method')}
      options={[...existingOptions, ...linkingOptions]}
      value={form.option?.key}
      onSelect={handleSelect}
    />
  );
}
