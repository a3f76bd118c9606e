import { defineMessages } from '../defineMessages';

export const invoice = defineMessages(
  {
    title: 'Tax invoice',
    heading: 'Simplified tax invoice',
    number: 'Invoice number',
    date: 'Issued',
    vatNumber: 'VAT number',
    taxable: 'Total before VAT',
    vat: 'VAT 15%',
    total: 'Total with VAT',
    qrCode: 'QR code of the invoice',
    share: 'Share as an image',
    shareFailed: 'The invoice could not be shared. Try again.',
  },
  {
    title: 'الفاتورة الضريبية',
    heading: 'فاتورة ضريبية مبسطة',
    number: 'رقم الفاتورة',
    date: 'تاريخ الإصدار',
    vatNumber: 'الرقم الضريبي',
    taxable: 'الإجمالي قبل الضريبة',
    vat: 'ضريبة القيمة المضافة 15%',
    total: 'الإجمالي شامل الضريبة',
    qrCode: 'رمز الاستجابة السريعة للفاتورة',
    share: 'مشاركة كصورة',
    shareFailed: 'تعذّرت مشاركة الفاتورة. حاول مرة أخرى.',
  },
);
