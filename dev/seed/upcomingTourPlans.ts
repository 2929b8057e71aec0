import { TURKISH_AIRLINE } from './itinerary';
import type { TourPlan } from './seedTour';

export const UPCOMING_TOUR_PLANS = {
  classic: {
    idDigit: 0,
    title: 'Classic Umrah',
    departureCity: 'Istanbul',
    quota: 45,
    priceText: '€1,850',
    startsInDays: 31,
    dayCount: 14,
    airline: TURKISH_AIRLINE,
    description: 'Nine nights in Makkah, five minutes on foot from the Haram, then four nights in Madinah.',
  },
  retreat: {
    idDigit: 1,
    title: 'Two Harams Retreat',
    departureCity: 'Ankara',
    quota: 30,
    priceText: '€2,400',
    startsInDays: 49,
    dayCount: 13,
    airline: TURKISH_AIRLINE,
    description: 'A small group with a daily lesson. Flights, visa, breakfast and dinner are included.',
  },
  family: {
    idDigit: 2,
    title: 'Family Umrah',
    departureCity: 'Jakarta',
    quota: 45,
    priceText: 'Rp 32.500.000',
    startsInDays: 71,
    dayCount: 11,
    airline: { carrier: 'Garuda Indonesia', code: 'GA', homeUtcOffsetMinutes: 420, flightMinutes: 570 },
    description: 'Family rooms, short walking days, and wheelchairs for anyone who needs one.',
  },
  short: {
    idDigit: 3,
    title: 'Nine-Day Umrah',
    departureCity: 'Casablanca',
    quota: 40,
    priceText: 'MAD 16,900',
    startsInDays: 95,
    dayCount: 9,
    airline: { carrier: 'Saudia', code: 'SV', homeUtcOffsetMinutes: 60, flightMinutes: 375 },
    description: 'Four nights in each city, with direct flights and the fast train between them.',
  },
} satisfies Record<string, TourPlan>;
