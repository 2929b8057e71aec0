/* Forms, settings and staff tools, as steps through the seeded agency. */
import type { Translator } from './createTranslator';
import { matchRow } from './matchRow';
import type { ScreenStep } from './visitScreens';

export function getTripDetailSteps(t: Translator): ScreenStep[] {
  const back = t('common.back');
  return [
    {
      name: 'announcements',
      login: 'pilgrim',
      controlNames: [t('trip.announcements.moreUnread', { total: 5 })],
      expectedText: 'Wheelchairs are ready',
    },
    {
      name: 'prayer-times',
      controlNames: [back, matchRow(t('rituals.times.title'))],
      expectedText: t('rituals.times.method'),
    },
    {
      name: 'driver',
      controlNames: [back, t('trip.section.hotel'), t('help.driver.title')],
      expectedText: t('help.driver.instruction'),
    },
    { name: 'map-list', controlNames: [back, t('map.title'), t('map.showList')], expectedText: t('map.people') },
    { name: 'map-person', controlNames: [/^Yusuf Kaya/], expectedText: t('common.directions') },
  ];
}

export function getAccountSteps(t: Translator): ScreenStep[] {
  const back = t('common.back');
  return [
    { name: 'account', login: 'applicant', controlNames: [t('account.title')], expectedText: t('account.signOut') },
    { name: 'settings', controlNames: [matchRow(t('account.settings.title'))], expectedText: t('relay.title') },
    { name: 'privacy', controlNames: [matchRow(t('privacy.title'))], expectedText: t('privacy.contact.title') },
    {
      name: 'rejected-passport',
      controlNames: [back, back, matchRow(t('documents.title'))],
      expectedText: /bottom line/,
    },
    {
      name: 'passport-form',
      controlNames: [t('documents.sendAgain')],
      expectedText: t('documents.photo.attached.title'),
    },
  ];
}

export function getGuideToolSteps(t: Translator): ScreenStep[] {
  return [
    { name: 'seen-by', login: 'leader', controlNames: [/\b23\b/], expectedText: t('receipts.hint') },
    {
      name: 'roll-call-start',
      controlNames: [t('common.back'), t('shortcuts.rollCall'), t('rollCall.suggestion.bus')],
      expectedText: t('rollCall.startCounting'),
    },
    {
      name: 'roll-call',
      controlNames: [t('rollCall.startCounting'), 'Ahmet Aydın'],
      expectedText: t('rollCall.present'),
    },
  ];
}

export function getEditorSteps(t: Translator): ScreenStep[] {
  const back = t('common.back');
  const save = t('common.save');
  return [
    {
      name: 'programme',
      login: 'admin',
      controlNames: [t('manage.title'), /Classic Umrah/, matchRow(t('trip.programme.title'))],
      expectedText: 'First umrah',
    },
    { name: 'programme-form', controlNames: [/First umrah/], expectedText: save },
    { name: 'hotel-form', controlNames: [back, back, matchRow(t('tours.hotels')), /Ajyad Court/], expectedText: save },
    { name: 'leg-form', controlNames: [back, back, matchRow(t('manage.leg.title')), /TK 94/], expectedText: save },
    { name: 'tour-form', controlNames: [back, back, matchRow(t('manage.tour.edit'))], expectedText: save },
    { name: 'date-picker', controlNames: [matchRow(t('manage.tour.endDate'))], expectedText: '28' },
  ];
}

export function getAdminSteps(t: Translator): ScreenStep[] {
  const back = t('common.back');
  return [
    { name: 'team', login: 'admin', controlNames: [t('manage.title'), t('team.title')], expectedText: 'Meryem Aksoy' },
    { name: 'team-member', controlNames: [/^Meryem Aksoy/], expectedText: t('team.removal.action') },
    {
      name: 'documents-overview',
      controlNames: [t('common.close'), back, /Classic Umrah/, matchRow(t('documents.title'))],
      expectedText: t('documents.manifest.title'),
    },
    { name: 'readiness', controlNames: [matchRow(t('documents.readiness.title'))], expectedText: 'Ahmet Çelik' },
    {
      name: 'document-review',
      controlNames: [back, matchRow(t('documents.review.title')), /^İbrahim Polat/],
      expectedText: t('documents.review.approve'),
      hasViewer: true,
    },
  ];
}
