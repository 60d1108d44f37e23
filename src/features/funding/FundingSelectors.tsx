import CreditCardIcon from 'lucide-react-native/icons/credit-card';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '@/components/Chip';
import { Flag } from '@/components/Flag';
import { IconBadge } from '@/components/IconBadge';
import { ListGroup } from '@/components/ListGroup';
import { ListItem } from '@/components/ListItem';
import { useFormatter } from '@/hooks/useFormatter';
import { useIsCompactScreen } from '@/hooks/useIsCompactScreen';
import { size } from '@/theme';

import { describeOption } from './fundingOptions';
import type { FundingForm } from './useFundingForm';

type Props = { form: FundingForm; onChangeCountry: () => void; onChangeOption: () => void };

/** The country and the method. A compact screen shows chips, so that the amount stays in view. */
export function FundingSelectors({ form, onChangeCountry, onChangeOption }: Props) {
  const { t } = useTranslation();
  const { direction, channels, option, rule } = form;
  const countryName = useFormatter().formatCountry(rule.country);
  const { icon, title, subtitle } = option
    ? describeOption(option, direction, t)
    : {
        icon: CreditCardIcon,
        title: t('funding.chooseMethod'),
        subtitle: channels
          .map((channel) => t(`funding.${direction}.channels.${channel}`))
          .join(' · '),
      };

  if (useIsCompactScreen()) {
    return (
      <ChipRow>
        <Chip
          hasMenu
          label={countryName}
          leading={<Flag countryCode={rule.country} diameter={size.icon} />}
          onPress={onChangeCountry}
        />
        <Chip hasMenu label={option ? title : t('funding.method')} onPress={onChangeOption} />
      </ChipRow>
    );
  }
  return (
    <ListGroup>
      <ListItem
        hasChevron
        title={countryName}
        subtitle={t('common.country')}
        leading={<Flag countryCode={rule.country} />}
        onPress={onChangeCountry}
      />
      <ListItem
        hasChevron
        title={title}
        subtitle={subtitle}
        leading={<IconBadge icon={icon} />}
        onPress={onChangeOption}
      />
    </ListGroup>
  );
}
