import { defineMessages } from '../defineMessages';

export const driver = defineMessages(
  {
    title: 'Driver',
    verified: 'Verified',
    rating: 'Rated {{rating}} out of 5',
    plate: 'Plate {{plate}}',
  },
  {
    title: 'السائق',
    verified: 'موثّق',
    rating: 'التقييم {{rating}} من 5',
    plate: 'رقم اللوحة {{plate}}',
  },
);
