import { defineMessages } from '../defineMessages';

export const payOrder = defineMessages(
  {
    title: 'Pay another way',
    refused: 'Your items arrived, but we could not charge {{card}}. Nothing was taken.',
    pay: 'Pay {{amount}}',
  },
  {
    title: 'ادفع بطريقة أخرى',
    refused: 'وصلت حمولتك، لكن تعذّر الخصم من {{card}}، ولم يُخصم منها شيء.',
    pay: 'ادفع {{amount}}',
  },
);
