import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, type ButtonProps, Card, type IconName, ListRow, Section } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { formatAmount } from '@/features/format/amount';
import { getOrderScreen } from '@/features/orders/status';
import { useBalanceRefund } from '@/hooks/account/useBalanceRefund';
import { useIsOnline } from '@/hooks/app/useIsOnline';
import type { DeletionBlockers } from '@/store/api/generated';

/** Each thing that blocks deletion, with its way forward. */
export function DeletionSteps({ blockers }: { blockers: DeletionBlockers }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { activeOrder, hasPendingPayment, balanceHalalas } = blockers;
  return (
    <Section title={t('account.deletion.blockersHeading')}>
      {activeOrder && (
        <Step
          icon="cube-outline"
          title={t('account.deletion.order')}
          hint={t('account.deletion.orderHint')}
          action={{
            label: t('account.deletion.openOrder'),
            onPress: () =>
              navigation.navigate(getOrderScreen(activeOrder.status), { orderId: activeOrder.id }),
          }}
        />
      )}
      {hasPendingPayment && (
        <Step
          icon="time-outline"
          title={t('account.deletion.pendingPayment')}
          hint={t('account.deletion.pendingPaymentHint')}
          action={{
            label: t('account.deletion.openWallet'),
            onPress: () => navigation.navigate('Tabs', { screen: 'Wallet' }, { pop: true }),
          }}
        />
      )}
      {balanceHalalas > 0 && <BalanceStep balanceHalalas={balanceHalalas} />}
    </Section>
  );
}

function BalanceStep({ balanceHalalas }: { balanceHalalas: number }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { requestRefund, isRefunding, needsSupport } = useBalanceRefund(balanceHalalas);
  const supportAction = {
    label: t('help.contactSupport'),
    onPress: () => navigation.navigate('Help'),
  };
  const refundAction = {
    label: t('account.deletion.refund'),
    onPress: requestRefund,
    busy: isRefunding,
    disabled: !isOnline,
  };
  return (
    <Step
      icon="wallet-outline"
      title={t('account.deletion.balance', { amount: formatAmount(balanceHalalas) })}
      hint={t(needsSupport ? 'account.deletion.unrefundableHint' : 'account.deletion.balanceHint')}
      action={needsSupport ? supportAction : refundAction}
    />
  );
}

interface StepProps {
  icon: IconName;
  title: string;
  hint: string;
  action: ButtonProps;
}

function Step({ icon, title, hint, action }: StepProps) {
  return (
    <Card style={styles.step}>
      <ListRow icon={icon} tone="warning" title={title} subtitle={hint} />
      <Button variant="secondary" {...action} />
    </Card>
  );
}

const styles = StyleSheet.create({
  step: { gap: spacing.xs, paddingTop: spacing.sm },
});
