import { defineMessages } from '../defineMessages';

export const sharing = defineMessages(
  {
    title: 'Share the move',
    shownTitle: 'Anyone with the link sees',
    shown: 'The status, arrival time, driver and plate. No app needed.',
    hiddenTitle: 'The link never shows',
    hidden: 'The addresses, price, phone number, chat and delivery code.',
    active: 'The link works until the move ends.',
    share: 'Share link',
    stop: 'Stop sharing',
    stopped: 'The link no longer works',
    message: 'Follow my move on Humula:\n{{url}}',
  },
  {
    title: 'مشاركة النقلة',
    shownTitle: 'يظهر في الرابط',
    shown: 'الحالة ووقت الوصول والسائق واللوحة، بدون تطبيق.',
    hiddenTitle: 'لا يظهر في الرابط',
    hidden: 'العناوين والسعر ورقم الجوال والمحادثة ورمز التسليم.',
    active: 'الرابط فعّال حتى تنتهي النقلة.',
    share: 'مشاركة الرابط',
    stop: 'إيقاف المشاركة',
    stopped: 'توقّف الرابط عن العمل',
    message: 'تابع نقلتي على حمولة:\n{{url}}',
  },
);
