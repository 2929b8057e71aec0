import {
  addCalendarDays,
  formatOffsetDateTime,
  getWallClock,
  MINUTE_MS,
  SAUDI_UTC_OFFSET_MINUTES,
  type HotelInput,
  type ProgrammeItemInput,
  type Tour,
  type TransportLegInput,
} from '@qafila/domain';

import { ARRIVAL_DAY, DEPARTURE_DAY, MADINAH_DAYS, MAKKAH_DAYS, TRANSFER_DAY } from './programmeDays';

const MADINAH_NIGHT_COUNT = MADINAH_DAYS.length + 1;

export interface Airline {
  carrier: string;
  code: string;
  homeUtcOffsetMinutes: number;
  flightMinutes: number;
}

export const TURKISH_AIRLINE: Airline = {
  carrier: 'Turkish Airlines',
  code: 'TK',
  homeUtcOffsetMinutes: 180,
  flightMinutes: 215,
};

export function getProgramme(dayCount: number): ProgrammeItemInput[] {
  const makkahDayCount = dayCount - MADINAH_DAYS.length - 3;
  const makkahDays = Array.from(
    { length: makkahDayCount },
    (_, index) => MAKKAH_DAYS[index % MAKKAH_DAYS.length] ?? [],
  );
  return [ARRIVAL_DAY, ...makkahDays, TRANSFER_DAY, ...MADINAH_DAYS, DEPARTURE_DAY].flatMap((entries, index) =>
    entries.map(([time, title, place, coordinates]) => ({
      day: index + 1,
      time,
      title,
      place,
      lat: null,
      lng: null,
      ...coordinates,
    })),
  );
}

export function getHotels({ startDate, endDate }: Tour): HotelInput[] {
  const transferDate = addCalendarDays(endDate, -MADINAH_NIGHT_COUNT);
  return [
    {
      name: 'Ajyad Court',
      city: 'Makkah',
      address: 'Ajyad Street 14',
      arabicName: 'فندق أجياد كورت',
      arabicAddress: '14 شارع أجياد، مكة المكرمة',
      checkIn: startDate,
      checkOut: transferDate,
      lat: 21.4183,
      lng: 39.8291,
    },
    {
      name: 'Rawdah Garden',
      city: 'Madinah',
      address: 'King Fahd Road 22',
      arabicName: 'فندق حديقة الروضة',
      arabicAddress: '22 طريق الملك فهد، المدينة المنورة',
      checkIn: transferDate,
      checkOut: endDate,
      lat: 24.4727,
      lng: 39.6108,
    },
  ];
}

function shiftDateTime(dateTime: string, minuteCount: number, utcOffsetMinutes: number): string {
  const instant = new Date(Date.parse(dateTime) + minuteCount * MINUTE_MS);
  return formatOffsetDateTime({ ...getWallClock(instant, utcOffsetMinutes), utcOffsetMinutes });
}

export function getLegs(
  tour: Tour,
  { carrier, code, homeUtcOffsetMinutes, flightMinutes }: Airline,
): TransportLegInput[] {
  const jeddahArrival = `${tour.startDate}T12:50:00+03:00`;
  const trainDeparture = `${addCalendarDays(tour.endDate, -MADINAH_NIGHT_COUNT)}T10:00:00+03:00`;
  const returnDeparture = `${tour.endDate}T06:55:00+03:00`;
  return [
    {
      kind: 'flight',
      carrier,
      number: `${code} 94`,
      from: tour.departureCity,
      to: 'Jeddah',
      departAt: shiftDateTime(jeddahArrival, -flightMinutes, homeUtcOffsetMinutes),
      arriveAt: jeddahArrival,
    },
    {
      kind: 'train',
      carrier: 'Haramain',
      number: '3120',
      from: 'Makkah',
      to: 'Madinah',
      departAt: trainDeparture,
      arriveAt: shiftDateTime(trainDeparture, 145, SAUDI_UTC_OFFSET_MINUTES),
    },
    {
      kind: 'flight',
      carrier,
      number: `${code} 109`,
      from: 'Madinah',
      to: tour.departureCity,
      departAt: returnDeparture,
      arriveAt: shiftDateTime(returnDeparture, flightMinutes, homeUtcOffsetMinutes),
    },
  ];
}
