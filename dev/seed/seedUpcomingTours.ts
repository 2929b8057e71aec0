import { addCalendarDays, type JoinRequestInput, type Tour } from '@qafila/domain';

import { createDraftTour, createJoinRequest, createPilgrim, readBody, type TestUser } from '../testing';

import { MINUTES_PER_DAY, type SeedContext, type SeededTour } from './SeedContext';
import { seedParties } from './seedParties';
import { seedTour } from './seedTour';
import { UPCOMING_TOUR_PLANS } from './upcomingTourPlans';

interface RequestPlan extends Partial<JoinRequestInput> {
  minutesAgo: number;
  action?: 'approve' | 'reject' | 'waitlist' | 'cancel';
  reason?: string;
}

async function seedRequest(context: SeedContext, pilgrim: TestUser, tour: Tour, plan: RequestPlan): Promise<void> {
  context.setMinutesAgo(plan.minutesAgo);
  const { id } = await createJoinRequest(pilgrim, tour, plan);
  if (plan.action) await readBody(context.users.admin.post(`/requests/${id}/${plan.action}`, { reason: plan.reason }));
}

const QUEUED_REQUESTS: Record<string, RequestPlan> = {
  'Kemal Tunç': {
    minutesAgo: 6 * MINUTES_PER_DAY,
    action: 'reject',
    reason: 'Your passport expires too soon. Please renew it and ask again.',
  },
  'Leyla Acar': { minutesAgo: 5 * MINUTES_PER_DAY, action: 'cancel' },
  'Murat Yavuz': {
    minutesAgo: 3 * MINUTES_PER_DAY,
    companions: 2,
    action: 'waitlist',
    reason: 'We are asking the airline for more seats.',
  },
  'Nuray Keskin': {
    minutesAgo: 26 * 60,
    companions: 1,
    note: 'My father walks slowly and needs a room near the lift.',
  },
  'Selim Uçar': { minutesAgo: 125, companions: 3 },
};

/** Published tours from several cities, a draft, and requests in every status. Returns the nearly full tour. */
export async function seedUpcomingTours(context: SeedContext): Promise<SeededTour> {
  const { admin, applicant } = context.users;
  context.setMinutesAgo(20 * MINUTES_PER_DAY);
  const classicTour = await seedTour(context, UPCOMING_TOUR_PLANS.classic);
  const retreatTour = await seedTour(context, UPCOMING_TOUR_PLANS.retreat);
  const familyTour = await seedTour(context, UPCOMING_TOUR_PLANS.family);
  const shortTour = await seedTour(context, UPCOMING_TOUR_PLANS.short);
  await createDraftTour(admin, {
    title: 'School Holiday Umrah',
    departureCity: 'Izmir',
    startDate: addCalendarDays(context.today, 170),
  });

  const otherPilgrims = await seedParties(admin, classicTour, 41, 30);
  await seedParties(admin, retreatTour, 12, 60);
  for (const [fullName, plan] of Object.entries(QUEUED_REQUESTS)) {
    await seedRequest(context, await createPilgrim(admin.api, { fullName }), classicTour, plan);
  }

  const applicantRequests: [Tour, RequestPlan][] = [
    [shortTour, { minutesAgo: 12 * MINUTES_PER_DAY, action: 'cancel' }],
    [
      shortTour,
      { minutesAgo: 10 * MINUTES_PER_DAY, action: 'reject', reason: 'This group travels on Moroccan passports only.' },
    ],
    [
      familyTour,
      {
        minutesAgo: 4 * MINUTES_PER_DAY,
        companions: 3,
        action: 'waitlist',
        reason: 'We are asking the hotel for a family room.',
      },
    ],
    [retreatTour, { minutesAgo: 26 * 60 }],
    [classicTour, { minutesAgo: 20 * 60, companions: 1, action: 'approve' }],
  ];
  for (const [tour, plan] of applicantRequests) await seedRequest(context, applicant, tour, plan);
  return { tour: classicTour, pilgrims: [applicant, ...otherPilgrims] };
}
