import { defineMessages } from '../defineMessages';

export const home = defineMessages(
  {
    greetings: {
      morning: 'Good morning, {{name}}',
      afternoon: 'Good afternoon, {{name}}',
      evening: 'Good evening, {{name}}',
    },
    whereToPickUp: 'Where to pick up?',
    recenter: 'Show my location',
    statuses: {
      searching: 'Finding your driver',
      assigned: '{{name}} is on the way',
      arrived_pickup: '{{name}} has arrived',
      loading: 'Loading your items',
      in_transit: 'Your items are on the way',
      delivered: 'Your items have arrived',
    },
    unpaid: {
      title: 'Your last move is unpaid',
      message: 'We could not collect {{amount}}. Pay it to book again.',
    },
    lastMove: 'Last move · {{date}}',
    welcome: {
      title: 'From one sofa to a whole home',
      message: 'See the full price before you confirm.',
    },
  },
  {
    greetings: {
      morning: 'صباح الخير، {{name}}',
      afternoon: 'مساء الخير، {{name}}',
      evening: 'مساء الخير، {{name}}',
    },
    whereToPickUp: 'من أين نستلم؟',
    recenter: 'عرض موقعي',
    statuses: {
      searching: 'نبحث عن سائق',
      // The mark keeps the sentence right to left when the name is in Latin letters.
      assigned: '\u200f{{name}} في الطريق إليك',
      arrived_pickup: 'وصل {{name}}',
      loading: 'نحمّل أغراضك',
      in_transit: 'أغراضك في الطريق',
      delivered: 'وصلت أغراضك',
    },
    unpaid: {
      title: 'آخر نقلة لم تُدفع',
      message: 'تعذّر خصم {{amount}}. ادفع المبلغ لتطلب مرة أخرى.',
    },
    lastMove: 'آخر نقلة · {{date}}',
    welcome: {
      title: 'من كنبة واحدة إلى بيت كامل',
      message: 'اعرف السعر كاملًا قبل التأكيد.',
    },
  },
);
