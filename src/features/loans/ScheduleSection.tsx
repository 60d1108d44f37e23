import type { LucideIcon } from 'lucide-react-native';
import CalendarIcon from 'lucide-react-native/icons/calendar';
import CheckIcon from 'lucide-react-native/icons/check';
import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import ClockIcon from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';

import { IconBadge } from '@/components/IconBadge';
import { ListGroup } from '@/components/ListGroup';
import { ListItem } from '@/components/ListItem';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import type { CurrencyCode } from '@/services/api';
import type { Tone } from '@/theme';
import { getDayOffset } from '@/utils/dates';

import type { Instalment } from './queries';
import { getRemainingMinor } from './rules';
import { useLoanFormatter } from './useLoanFormatter';

const DUE_SOON_DAY_COUNT = 7;

export function ScheduleSection({
  currency,
  instalments,
}: {
  currency: CurrencyCode;
  instalments: Instalment[];
}) {
  const { t } = useTranslation();
  return (
    <Section title={t('loans.schedule')}>
      <ListGroup>
        {instalments.map((instalment) => (
          <InstalmentListItem
            key={instalment.dueDate}
            currency={currency}
            instalment={instalment}
          />
        ))}
      </ListGroup>
    </Section>
  );
}

function InstalmentListItem({
  currency,
  instalment,
}: {
  currency: CurrencyCode;
  instalment: Instalment;
}) {
  const { t } = useTranslation();
  const { formatMinor, formatLoanDate } = useLoanFormatter(currency);
  const { status, dueDate, amountMinor, paidMinor } = instalment;
  const isPartlyPaid = status !== 'paid' && paidMinor > 0;

  function describeStatus(): { icon: LucideIcon; tone: Tone; label: string } {
    if (status === 'paid')
      return { icon: CheckIcon, tone: 'success', label: t('loans.instalment.paid') };
    if (status === 'late')
      return { icon: CircleAlertIcon, tone: 'error', label: t('loans.instalment.late') };
    // The device can be a day ahead of the loan's time zone.
    const dayCount = Math.max(getDayOffset(dueDate), 0);
    return dayCount <= DUE_SOON_DAY_COUNT
      ? {
          icon: ClockIcon,
          tone: 'warning',
          label: t('loans.instalment.dueIn', { count: dayCount }),
        }
      : { icon: CalendarIcon, tone: 'primary', label: t('loans.instalment.upcoming') };
  }

  const { icon, tone, label } = describeStatus();
  return (
    <ListItem
      leading={<IconBadge icon={icon} tone={tone} />}
      title={formatLoanDate(dueDate)}
      subtitle={label}
      trailing={
        <>
          <Text variant="rowTitle" isTabular>
            {formatMinor(isPartlyPaid ? getRemainingMinor(instalment) : amountMinor)}
          </Text>
          {isPartlyPaid && (
            <Text variant="caption" color="textMuted" isTabular>
              {t('loans.instalment.leftOf', { amount: formatMinor(amountMinor) })}
            </Text>
          )}
        </>
      }
    />
  );
}
