import { defineMessages } from '../defineMessages';

export const price = defineMessages(
  {
    baseFare: '{{vehicle}} · base fare',
    distance: '{{distance}}, billed as {{billedKm}}',
    estimatedDistance: '{{distance}} (estimated), billed as {{billedKm}}',
    minimumFare: 'Minimum fare adjustment',
    loaders_one: '1 loader',
    loaders_other: '{{count}} loaders',
    vat: 'VAT 15%',
    total: 'Total',
  },
  {
    baseFare: '{{vehicle}} · الأجرة الأساسية',
    distance: '{{distance}}، تُحسب {{billedKm}}',
    estimatedDistance: '{{distance}} (تقديرية)، تُحسب {{billedKm}}',
    minimumFare: 'فرق الحد الأدنى للأجرة',
    loaders_zero: 'بدون عمّال تحميل',
    loaders_one: 'عامل تحميل',
    loaders_two: 'عاملا تحميل',
    loaders_few: '{{count}} عمّال تحميل',
    loaders_many: '{{count}} عامل تحميل',
    loaders_other: '{{count}} عامل تحميل',
    vat: 'الضريبة 15%',
    total: 'الإجمالي',
  },
);
