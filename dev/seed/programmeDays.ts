import type { Coordinates } from '@qafila/domain';

type DayEntries = [time: string, title: string, place: string, coordinates?: Coordinates][];

const KING_FAHD_GATE = { lat: 21.4212, lng: 39.8236 };
const PROPHETS_MOSQUE = { lat: 24.4686, lng: 39.6112 };

export const ARRIVAL_DAY: DayEntries = [
  ['06:00', 'Meet at the airport', 'International departures'],
  ['14:30', 'Bus to Makkah', 'Jeddah airport'],
  ['21:00', 'First umrah', 'Hotel lobby'],
];

export const MAKKAH_DAYS: DayEntries[] = [
  [
    ['09:00', 'Breakfast and rest', 'Hotel restaurant'],
    ['16:00', 'Learn the way to the Haram', 'Hotel lobby'],
    ['20:00', 'Dinner', 'Hotel restaurant'],
  ],
  [
    ['05:15', 'Fajr at the Haram', 'King Fahd Gate (79)', KING_FAHD_GATE],
    ['08:00', 'Breakfast', 'Hotel restaurant'],
    ['14:30', 'Walk to the Haram', 'Hotel lobby'],
    ['16:15', 'Tawaf with the group', 'King Fahd Gate (79)', KING_FAHD_GATE],
    ['20:00', 'Dinner', 'Hotel restaurant'],
  ],
  [
    ['07:30', 'Bus to Arafat and Mina', 'Hotel lobby'],
    ['09:00', 'Mount of Mercy', 'Arafat', { lat: 21.3549, lng: 39.9841 }],
    ['20:00', 'Dinner', 'Hotel restaurant'],
  ],
  [
    ['08:00', 'Visit to Jabal al-Nour', 'Hira district', { lat: 21.4576, lng: 39.8592 }],
    ['16:30', 'Talk: the life of Makkah', 'Hotel meeting room'],
    ['20:00', 'Dinner', 'Hotel restaurant'],
  ],
  [
    ['09:30', 'Ihram for a second umrah', 'Masjid Aisha', { lat: 21.4677, lng: 39.8013 }],
    ['11:00', 'Second umrah', 'King Fahd Gate (79)', KING_FAHD_GATE],
    ['20:00', 'Dinner', 'Hotel restaurant'],
  ],
];

export const TRANSFER_DAY: DayEntries = [
  ['04:00', 'Farewell tawaf', 'King Fahd Gate (79)', KING_FAHD_GATE],
  ['08:00', 'Luggage to the lobby', 'Hotel lobby'],
  ['10:00', 'Train to Madinah', 'Makkah station'],
  ['17:00', 'First visit to the Prophet’s Mosque', 'Gate 25', PROPHETS_MOSQUE],
];

export const MADINAH_DAYS: DayEntries[] = [
  [
    ['07:30', 'Bus to Uhud', 'Hotel lobby'],
    ['10:00', 'Quba Mosque', 'Quba', { lat: 24.4393, lng: 39.6173 }],
    ['20:00', 'Dinner', 'Hotel restaurant'],
  ],
  [
    ['08:30', 'Rawdah visit: women', 'Gate 25', PROPHETS_MOSQUE],
    ['14:00', 'Rawdah visit: men', 'Gate 25', PROPHETS_MOSQUE],
  ],
  [
    ['10:00', 'Date market', 'Hotel lobby'],
    ['20:00', 'Farewell dinner', 'Hotel restaurant'],
  ],
];

export const DEPARTURE_DAY: DayEntries = [
  ['03:00', 'Bus to the airport', 'Hotel lobby'],
  ['06:55', 'Flight home', 'Madinah airport'],
];
