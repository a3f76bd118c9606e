import { defineMessages } from '../defineMessages';

export const notifications = defineMessages(
  {
    channels: { orders: 'Order updates', messages: 'Messages from your driver' },
    messageTitle: 'Message from your driver',
    changes: {
      assigned: { title: 'We found your driver', body: 'They are on their way to the pickup.' },
      driverWithdrew: {
        title: 'Your driver cannot make it',
        body: 'We are finding you another one, at the same price.',
      },
      arrived_pickup: { title: 'Your driver is here', body: 'Meet them at the pickup.' },
      loading: { title: 'Loading has started', body: 'Your items are going onto the vehicle.' },
      in_transit: { title: 'Your items are on the way', body: 'Follow them to the drop-off.' },
      delivered: { title: 'Your items have arrived', body: 'The driver has delivered them.' },
      completed: { title: 'Your move is complete', body: 'See the receipt and rate your driver.' },
      cancelled: { title: 'Your order was cancelled', body: 'See the order for your refund.' },
      expired: {
        title: 'We could not find a driver',
        body: 'Your payment will be returned. You can try again.',
      },
    },
  },
  {
    channels: { orders: 'تحديثات الطلب', messages: 'رسائل السائق' },
    messageTitle: 'رسالة من السائق',
    changes: {
      assigned: { title: 'وجدنا لك سائقًا', body: 'السائق في طريقه إلى موقع الاستلام.' },
      driverWithdrew: { title: 'اعتذر السائق عن الطلب', body: 'نبحث لك عن سائق آخر بالسعر نفسه.' },
      arrived_pickup: { title: 'وصل السائق', body: 'قابله في موقع الاستلام.' },
      loading: { title: 'بدأ التحميل', body: 'نحمّل أغراضك في المركبة.' },
      in_transit: { title: 'أغراضك في الطريق', body: 'تابعها حتى موقع التسليم.' },
      delivered: { title: 'وصلت أغراضك', body: 'سلّمها السائق في موقع التسليم.' },
      completed: { title: 'اكتمل طلبك', body: 'اطّلع على الإيصال وقيّم السائق.' },
      cancelled: { title: 'أُلغي طلبك', body: 'افتح الطلب لترى المبلغ المسترد.' },
      expired: { title: 'لم نجد سائقًا', body: 'سنعيد لك المبلغ، ويمكنك المحاولة مرة أخرى.' },
    },
  },
);
