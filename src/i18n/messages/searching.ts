import { defineMessages } from '../defineMessages';

export const searching = defineMessages(
  {
    title: 'Finding your driver',
    asking: {
      pickup: 'Asking verified pickup truck drivers nearby',
      van: 'Asking verified van drivers nearby',
      box: 'Asking verified box truck drivers nearby',
    },
    timeLeft: 'Search time left: {{countdown}}',
    driverWithdrew: 'Your driver can no longer come. We are finding another at the same price.',
    cancel: 'Cancel for free',
    walletRefunded: 'You were not charged. {{amount}} is back in your wallet.',
    holdReleased: 'You were not charged. The hold of {{amount}} on your card is being released.',
    retry: 'Retry',
  },
  {
    title: 'نبحث عن سائق',
    asking: {
      pickup: 'نعرض طلبك على سائقي الونيت الموثّقين',
      van: 'نعرض طلبك على سائقي الفان الموثّقين',
      box: 'نعرض طلبك على سائقي الدينا الموثّقين',
    },
    timeLeft: 'الوقت المتبقي للبحث: {{countdown}}',
    driverWithdrew: 'اعتذر السائق عن الطلب. نبحث لك عن سائق آخر بالسعر نفسه.',
    cancel: 'إلغاء مجاني',
    walletRefunded: 'لم يُخصم منك شيء. أعدنا {{amount}} إلى محفظتك.',
    holdReleased: 'لم يُخصم منك شيء. جارٍ فك حجز {{amount}} على بطاقتك.',
    retry: 'البحث مرة أخرى',
  },
);
