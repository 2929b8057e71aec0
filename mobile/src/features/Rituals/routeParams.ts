import type { HolyCity, RitualContent } from '@qafila/domain';

export type RitualsRouteParams = {
  CountHistory: undefined;
  PrayerTimes: { city: HolyCity };
  PrayerList: { tourId: string };
  PrayerReader: { tourId: string; ritualId: string };
  PrayerEditor: { tourId: string };
  PrayerForm: { tourId: string; ritual?: RitualContent };
};
