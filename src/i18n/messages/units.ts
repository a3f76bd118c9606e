import { defineMessages } from '../defineMessages';

export const units = defineMessages(
  {
    kilometers: '{{distance}} km',
    minutes_one: '1 min',
    minutes_other: '{{count}} min',
    hoursAndMinutes: '{{hours}} h {{minutes}} min',
  },
  {
    kilometers: '{{distance}} كم',
    minutes_zero: 'أقل من دقيقة',
    minutes_one: 'دقيقة',
    minutes_two: 'دقيقتين',
    minutes_few: '{{count}} دقائق',
    minutes_many: '{{count}} دقيقة',
    minutes_other: '{{count}} دقيقة',
    hoursAndMinutes: '{{hours}} س {{minutes}} د',
  },
);
