import { defineMessages } from '../defineMessages';

export const payOrder = defineMessages(
  {
    title: 'Pay another way',
    refused: 'Your items arrived, but we could not charge {{card}}. Nothing was taken.',
  },
  {
    title: 'الدفع بطريقة أخرى',
    refused: 'وصلت أغراضك، لكن تعذّر الدفع ببطاقة {{card}}. لم يُخصم شيء.',
  },
);
