import { defineMessages } from '../defineMessages';

export const searching = defineMessages(
  {
    title: 'Finding your driver',
    asking: {
      pickup: 'Asking verified pickup drivers nearby',
      van: 'Asking verified van drivers nearby',
      box: 'Asking verified box truck drivers nearby',
    },
    timeLeft: 'Search time left: {{countdown}}',
    driverWithdrew: 'Your driver can no longer come. We are finding another at the same price.',
    cancel: 'Cancel for free',
    expiredTitle: 'No driver found',
    walletRefunded: 'You were not charged. {{amount}} is back in your wallet.',
    holdReleased: 'You were not charged. The hold of {{amount}} on your card is being released.',
    retry: 'Retry',
  },
  {
    title: 'نبحث عن سائقك',
    asking: {
      pickup: 'نسأل سائقي الونيت الموثّقين بالقرب منك',
      van: 'نسأل سائقي الفان الموثّقين بالقرب منك',
      box: 'نسأل سائقي الدينا الموثّقين بالقرب منك',
    },
    timeLeft: 'الوقت المتبقي للبحث: {{countdown}}',
    driverWithdrew: 'تعذّر على سائقك الحضور. نبحث لك عن سائق آخر بالسعر نفسه.',
    cancel: 'إلغاء مجانًا',
    expiredTitle: 'لم نجد سائقًا',
    walletRefunded: 'لم يُخصم منك شيء. رجع {{amount}} إلى محفظتك.',
    holdReleased: 'لم يُخصم منك شيء. نلغي الآن حجز {{amount}} على بطاقتك.',
    retry: 'أعد المحاولة',
  },
);
