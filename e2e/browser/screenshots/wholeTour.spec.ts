import { expect, test } from '../support/test';

import { createAgency, inviteGuide } from './wholeTour/accountSteps';
import { approveRequest, reopenAfterApproval, sendRequest } from './wholeTour/bookingSteps';
import { askGuide, assignRoom, showVisaOffline } from './wholeTour/departureSteps';
import { resubmitPassport, reviewPassports, sendPassports, shareVisa } from './wholeTour/documentSteps';
import {
  addFlights,
  addHotel,
  addProgramme,
  addStarterPrayers,
  assignGuide,
  createTour,
  publishTour,
} from './wholeTour/planningSteps';
import { openAfterActiveWindow, openDayAfterReturn, openLastDay } from './wholeTour/returnSteps';
import { createScenario } from './wholeTour/scenario';
import {
  answerHelpAlert,
  countTawafOffline,
  postAnnouncement,
  raiseHelpAlertOffline,
  shareLocations,
  takeRollCall,
} from './wholeTour/umrahSteps';

/** Each step starts on the screens where the previous steps left the phones. */
const STEPS = [
  createAgency,
  inviteGuide,
  createTour,
  addHotel,
  addFlights,
  assignGuide,
  addProgramme,
  addStarterPrayers,
  publishTour,
  sendRequest,
  approveRequest,
  reopenAfterApproval,
  sendPassports,
  reviewPassports,
  resubmitPassport,
  shareVisa,
  askGuide,
  showVisaOffline,
  assignRoom,
  postAnnouncement,
  takeRollCall,
  shareLocations,
  countTawafOffline,
  raiseHelpAlertOffline,
  answerHelpAlert,
  openLastDay,
  openDayAfterReturn,
  openAfterActiveWindow,
];

test.use({ isSeeded: false });

test('one tour, from an empty database to two days after the return', async ({ browser, server }) => {
  test.setTimeout(900_000);
  const scenario = await createScenario(browser, server);

  for (const runStep of STEPS) await test.step(runStep.name, () => runStep(scenario));

  expect(scenario.getConsoleProblems()).toEqual([]);
});
