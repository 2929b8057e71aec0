import { describeVariants, matchRow } from '../support/describeVariants';
import { test } from '../support/test';

describeVariants('core', ['arabic', 'dark'], ({ t, outputDirectory }) => {
  test('tours and requests', async ({ phone }) => {
    await phone.signInAs('applicant');
    await phone.captureScreen(`${outputDirectory}/tours`, 'Classic Umrah');
    await phone.press(matchRow(t('requests.title')));
    await phone.captureScreen(`${outputDirectory}/own-requests`, 'Two Harams Retreat');
    await phone.signInAs('newPilgrim');
    await phone.press(/Classic Umrah/);
    await phone.captureScreen(`${outputDirectory}/tour-detail`, t('requests.requestToJoin'));
    await phone.press(t('requests.requestToJoin'));
    await phone.captureScreen(`${outputDirectory}/request-form`, t('requests.send'));
  });

  test('active tour', async ({ phone }) => {
    await phone.signInAs('pilgrim');
    await phone.captureScreen(`${outputDirectory}/today`, 'Walk to the Haram');
    await phone.press(t('common.allCount', { total: 6 }));
    await phone.captureScreen(`${outputDirectory}/announcements`, 'Meal times');
    await phone.press(t('common.back'));
    for (const section of ['hotel', 'transport', 'prayers', 'staff']) {
      await phone.press(t(`trip.section.${section}`));
      await phone.captureScreen(`${outputDirectory}/${section}`);
    }
  });

  test('manage', async ({ phone }) => {
    await phone.signInAs('admin');
    await phone.press(t('manage.title'));
    await phone.captureScreen(`${outputDirectory}/manage-list`, 'Classic Umrah');
    await phone.press(/Classic Umrah/);
    await phone.captureScreen(`${outputDirectory}/manage-hub`, t('manage.hub.needsYou'));
    const screenPaths = {
      requests: [matchRow(t('requests.review.title'))],
      programme: [matchRow(t('trip.programme.title'))],
      hotels: [matchRow(t('tours.hotels'))],
      'hotel-form': [matchRow(t('tours.hotels')), /Ajyad Court/],
      legs: [matchRow(t('manage.leg.title'))],
      'leg-form': [matchRow(t('manage.leg.title')), /Istanbul.*Jeddah/],
      'announcement-form': [t('manage.announcement.add')],
    };
    for (const [name, controlNames] of Object.entries(screenPaths)) {
      for (const controlName of controlNames) await phone.press(controlName);
      await phone.captureScreen(`${outputDirectory}/manage-${name}`);
      for (let count = 0; count < controlNames.length; count += 1) await phone.press(t('common.back'));
    }
    await phone.press(matchRow(t('manage.tour.edit')));
    await phone.press(matchRow(t('manage.tour.endDate')));
    await phone.captureScreen(`${outputDirectory}/manage-tour-form`);
  });
});
