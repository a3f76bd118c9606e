import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RowGroupSkeleton } from '@/components/skeletons/RowGroupSkeleton';
import { Button, Card, Divider, ListRow, Notice, RadioMark, Section } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { formatAmount } from '@/features/format/amount';
import { formatCardLabel } from '@/features/payments/cardLabel';
import { isSameMethod, type PaymentSelection } from '@/features/payments/selection';
import type { PaymentMethodState } from '@/hooks/payments/usePaymentMethod';

import { CardForm } from './CardForm';

const ICONS = {
  wallet: 'wallet-outline',
  saved_card: 'card-outline',
  apple_pay: 'logo-apple',
  new_card: 'add',
} as const;

interface PaymentMethodListProps {
  paymentMethod: PaymentMethodState;
  disabled?: boolean;
}

export function PaymentMethodList({ paymentMethod, disabled }: PaymentMethodListProps) {
  const { t } = useTranslation();
  const { selection, wallet, cards } = paymentMethod;
  const rowProps = { paymentMethod, disabled };
  return (
    <Section title={t('payments.payWith')}>
      {paymentMethod.hasLoadError && (
        <Notice
          tone="warning"
          message={t('payments.errors.methods')}
          action={{ label: t('common.retry'), onPress: paymentMethod.reloadMethods }}
        />
      )}
      {selection ? (
        <Card variant="list">
          <View role="radiogroup" aria-label={t('payments.payWith')}>
            {wallet && <WalletRow {...rowProps} balanceHalalas={wallet.balanceHalalas} />}
            {cards.map(({ id, brand, last4 }) => (
              <Fragment key={id}>
                <MethodRow
                  {...rowProps}
                  method={{ type: 'saved_card', cardId: id }}
                  title={formatCardLabel(brand, last4)}
                />
                <Divider />
              </Fragment>
            ))}
            {paymentMethod.isApplePayAvailable && (
              <>
                <MethodRow
                  {...rowProps}
                  method={{ type: 'apple_pay' }}
                  title={t('payments.applePay')}
                />
                <Divider />
              </>
            )}
            <MethodRow {...rowProps} method={{ type: 'new_card' }} title={t('payments.newCard')} />
          </View>
          {selection.type === 'new_card' && (
            <CardForm form={paymentMethod.cardForm} disabled={disabled} />
          )}
        </Card>
      ) : (
        <RowGroupSkeleton rowCount={3} />
      )}
    </Section>
  );
}

interface MethodRowProps extends PaymentMethodListProps {
  method: PaymentSelection;
  title: string;
  subtitle?: string;
  hideMark?: boolean;
}

function MethodRow({ paymentMethod, method, hideMark, ...rowProps }: MethodRowProps) {
  const { selection, selectMethod, cardForm } = paymentMethod;
  const isChecked = selection !== null && isSameMethod(method, selection);

  function chooseMethod() {
    selectMethod(method);
    // The form can open below the visible area, and focus scrolls to it.
    if (method.type === 'new_card') cardForm.focusNumber();
  }

  return (
    <ListRow
      {...rowProps}
      role="radio"
      aria-checked={isChecked}
      icon={ICONS[method.type]}
      // Apple's mark is never tinted.
      tone={isChecked && method.type !== 'apple_pay' ? 'primary' : 'neutral'}
      trailing={!hideMark && <RadioMark checked={isChecked} />}
      onPress={chooseMethod}
    />
  );
}

function WalletRow(props: PaymentMethodListProps & { balanceHalalas: number }) {
  const { t } = useTranslation();
  const { paymentMethod, disabled, balanceHalalas } = props;
  const amount = formatAmount(balanceHalalas);
  const isSufficient = paymentMethod.isWalletSufficient;
  return (
    <>
      <View style={styles.walletRow}>
        <View style={styles.walletOption}>
          <MethodRow
            paymentMethod={paymentMethod}
            method={{ type: 'wallet' }}
            title={t('payments.wallet')}
            subtitle={isSufficient ? amount : t('payments.notEnough', { amount })}
            disabled={disabled || !isSufficient}
            hideMark={!isSufficient}
          />
        </View>
        {!isSufficient && (
          <Button
            variant="link"
            label={t('payments.topUp')}
            disabled={disabled}
            onPress={paymentMethod.openTopUp}
          />
        )}
      </View>
      <Divider />
    </>
  );
}

const styles = StyleSheet.create({
  walletRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  walletOption: { flex: 1 },
});
