import HandCoinsIcon from 'lucide-react-native/icons/hand-coins';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { StatusBadge } from '@/components/StatusBadge';
import { useProfile } from '@/hooks/useProfile';
import { spacing } from '@/theme';

import { MoneyCardSummary } from './MoneyCardSummary';
import { openRequestSheet } from './MoneyRequestHost';
import { ShareList } from './ShareList';
import { describeHeading, describeStatus, getSolePayer, getUserPosition } from './describeRequest';
import type { MoneyRequest } from './queries';

type Props = {
  request: MoneyRequest;
  /** Names the other party where the card's surroundings do not. */
  children?: ReactNode;
};

export function MoneyRequestCard({ request, children }: Props) {
  const { t } = useTranslation();
  const userId = useProfile().id;
  const { amount, canPay, canCancel } = getUserPosition(request, userId);
  return (
    <Card>
      <MoneyCardSummary
        icon={HandCoinsIcon}
        heading={describeHeading(request, userId, t)}
        amount={amount}
        note={request.note}
        trailing={<StatusBadge {...describeStatus(request, userId, t)} />}
      />
      {children}
      {!getSolePayer(request) && <ShareList key={request.id} request={request} />}
      {canPay && (
        <View style={styles.actions}>
          <Button
            isSmall
            variant="secondary"
            label={t('moneyRequests.decline.action')}
            onPress={() => openRequestSheet(request, 'decline')}
            style={styles.action}
          />
          <Button
            isSmall
            label={t('moneyRequests.pay')}
            onPress={() => openRequestSheet(request, 'pay')}
            style={styles.action}
          />
        </View>
      )}
      {canCancel && (
        <Button
          isSmall
          variant="secondary"
          label={t('moneyRequests.cancel.action')}
          onPress={() => openRequestSheet(request, 'cancel')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, minWidth: '45%' },
});
