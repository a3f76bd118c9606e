import type { Language, Place } from '@/store/api/generated';

/** Two districts of the sample city, 12.3 km apart by road: a van costs 132.25 SAR. */
export const STOPS: Record<Language, { pickup: Place; dropoff: Place }> = {
  ar: {
    pickup: { lat: 24.6951, lng: 46.6802, label: 'حي العليا، الرياض', note: 'الدور الثالث' },
    dropoff: { lat: 24.765517, lng: 46.61708, label: 'حي العقيق، الرياض', note: 'فيلا 12' },
  },
  en: {
    pickup: { lat: 24.6951, lng: 46.6802, label: 'Al Olaya, Riyadh', note: 'Third floor' },
    dropoff: { lat: 24.765517, lng: 46.61708, label: 'Al Aqiq, Riyadh', note: 'Villa 12' },
  },
};

export const CUSTOMER_NAMES: Record<Language, string> = {
  ar: 'نورة القحطاني',
  en: 'Noura Al-Qahtani',
};

/** The van drivers of dev/stack/sample_drivers.py. */
export const DRIVER_NAMES: Record<Language, string> = {
  ar: 'خالد الحربي',
  en: 'Khalid Al-Harbi',
};

/** The numbers of test/fake_payments/cards.py. */
export const TEST_CARDS = {
  mada: '4464040000000007',
  visa: '4111111111111111',
  mastercard: '5555555555554444',
  threeDSecure: '4000000000003220',
  declined: '4000000000000002',
  insufficientFunds: '4000000000009995',
  captureRefused: '4000000000000341',
};
