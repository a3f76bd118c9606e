import { defineMessages } from '../defineMessages';

export const driver = defineMessages(
  { verified: 'Verified', rating: 'Rated {{rating}} out of 5', plate: 'Plate {{plate}}' },
  { verified: 'موثّق', rating: 'التقييم {{rating}} من 5', plate: 'رقم اللوحة {{plate}}' },
);
