import { buildMemberTour } from '../../../test-utils/factories';
import { resolveTourSelection } from '../resolveTourSelection';

const now = new Date('2027-01-08T10:00:00Z');
const noSelection = { tourId: null, selectedAtMs: 0 };
const activeTour = buildMemberTour();
const upcomingTour = buildMemberTour({ startDate: '2027-03-01', endDate: '2027-03-14', status: 'published' });

it('shows no trip before the active window', () => {
  expect(resolveTourSelection([upcomingTour], noSelection, now).tripTour).toBeUndefined();
});

it('gives the other tabs the next tour before the active window', () => {
  expect(resolveTourSelection([upcomingTour], noSelection, now).currentTour).toBe(upcomingTour);
});

it('keeps the selected one of two overlapping tours', () => {
  const overlappingTour = buildMemberTour();
  const selection = { tourId: overlappingTour.id, selectedAtMs: 0 };

  expect(resolveTourSelection([activeTour, overlappingTour], selection, now).tripTour).toBe(overlappingTour);
});

it('shows a tour outside its window right after it is opened', () => {
  const selection = { tourId: upcomingTour.id, selectedAtMs: now.getTime() };

  expect(resolveTourSelection([activeTour, upcomingTour], selection, now).tripTour).toBe(upcomingTour);
});

it('returns to the active tour a day after another one was opened', () => {
  const selection = { tourId: upcomingTour.id, selectedAtMs: Date.parse('2027-01-07T10:00:00Z') };

  expect(resolveTourSelection([activeTour, upcomingTour], selection, now).tripTour).toBe(activeTour);
});

it('never shows a draft', () => {
  const draft = buildMemberTour({ status: 'draft' });
  const selection = { tourId: draft.id, selectedAtMs: now.getTime() };

  expect(resolveTourSelection([draft], selection, now).currentTour).toBeUndefined();
});
