import logo from '@assets/brand/logo.png';
import { Image } from 'expo-image';
import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Divider, Text } from '@/components/ui';
import { colors, radii, spacing } from '@/constants/theme';
import { formatAmount } from '@/features/format/amount';
import { convertToRiyadhTime } from '@/features/format/dates';
import { isolateLeftToRight } from '@/features/text/direction';
import type { TaxInvoice } from '@/store/api/generated';

import { QrCode } from './QrCode';

type FieldName = 'number' | 'date' | 'vatNumber' | 'taxable' | 'vat' | 'total';

/** In both languages whatever the app's: the law requires Arabic, and allows a second. */
export function InvoiceDocument({ invoice, ref }: { invoice: TaxInvoice; ref: Ref<View> }) {
  const { t } = useTranslation();
  const translateField = (name: FieldName) => ({
    ar: t(`invoice.${name}`, { lng: 'ar' }),
    en: t(`invoice.${name}`, { lng: 'en' }),
  });
  const issuedAt = convertToRiyadhTime(invoice.issuedAt).format('YYYY-MM-DD HH:mm');
  return (
    // Android captures only a view that has not been flattened.
    <View ref={ref} collapsable={false} style={styles.document}>
      <View style={styles.centered}>
        <Image source={logo} alt="" style={styles.logo} />
        <Text role="heading" variant="title" centered>
          {t('invoice.heading', { lng: 'ar' })}
        </Text>
        <Text variant="label" color="textSecondary" centered>
          {t('invoice.heading', { lng: 'en' })}
        </Text>
      </View>
      <View style={styles.centered}>
        <Text variant="label" centered>{`${invoice.sellerNameAr}\n${invoice.sellerNameEn}`}</Text>
        <Text variant="caption" color="textSecondary" centered>
          {`${invoice.sellerAddressAr}\n${invoice.sellerAddressEn}`}
        </Text>
      </View>
      <Divider />
      <Field {...translateField('number')} value={String(invoice.number)} />
      <Field {...translateField('date')} value={isolateLeftToRight(issuedAt)} />
      <Field {...translateField('vatNumber')} value={invoice.sellerVatNumber} />
      <Divider />
      {invoice.lines.map(({ descriptionAr, descriptionEn, amountHalalas }) => (
        <Field
          key={descriptionEn}
          ar={descriptionAr}
          en={descriptionEn}
          value={formatAmount(amountHalalas)}
        />
      ))}
      <Divider />
      <Field {...translateField('taxable')} value={formatAmount(invoice.taxableHalalas)} />
      <Field {...translateField('vat')} value={formatAmount(invoice.vatHalalas)} />
      <Field {...translateField('total')} value={formatAmount(invoice.totalHalalas)} isTotal />
      <View accessible role="img" aria-label={t('invoice.qrCode')} style={styles.centered}>
        <QrCode value={invoice.qrCode} size={168} />
      </View>
    </View>
  );
}

function Field(props: { ar: string; en: string; value: string; isTotal?: boolean }) {
  return (
    <View accessible style={styles.field}>
      <View style={styles.label}>
        <Text variant="label">{props.ar}</Text>
        <Text variant="caption" color="textSecondary">
          {props.en}
        </Text>
      </View>
      <Text variant={props.isTotal ? 'title' : 'body'}>{props.value}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  document: {
    gap: spacing.sm + 2,
    padding: spacing.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  centered: { alignItems: 'center' },
  logo: { width: 40, height: 40, marginBottom: spacing.xs },
  field: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    columnGap: spacing.md,
  },
  label: { flexGrow: 1, flexBasis: 100 },
});
