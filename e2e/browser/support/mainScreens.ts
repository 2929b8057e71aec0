/* The screens that people use every day, as steps through the seeded agency. */
import type { Translator } from './createTranslator';
import { matchRow } from './matchRow';
import type { ScreenStep } from './visitScreens';

export function getApplicantSteps(t: Translator): ScreenStep[] {
  return [
    { name: 'sign-in', controlNames: [], expectedText: t('auth.tagline') },
    { name: 'tours', login: 'newPilgrim', controlNames: [], expectedText: 'Classic Umrah' },
    { name: 'tour-detail', controlNames: [/Classic Umrah/], expectedText: t('requests.requestToJoin') },
    { name: 'request-form', controlNames: [t('requests.requestToJoin')], expectedText: t('requests.send') },
    {
      name: 'own-requests',
      login: 'applicant',
      controlNames: [matchRow(t('requests.title'))],
      expectedText: t('documents.progress.scanNext'),
    },
  ];
}

export function getPilgrimSteps(t: Translator): ScreenStep[] {
  const back = t('common.back');
  return [
    { name: 'today', login: 'pilgrim', controlNames: [], expectedText: 'Walk to the Haram' },
    { name: 'documents', controlNames: [t('documents.title')], expectedText: 'Packing list' },
    { name: 'help', controlNames: [back, t('help.title')], expectedText: t('help.raise') },
    { name: 'hotel', controlNames: [back, t('trip.section.hotel')], expectedText: t('roster.room.own') },
    { name: 'transport', controlNames: [t('trip.section.transport')], expectedText: 'Haramain 3120' },
    { name: 'staff', controlNames: [t('trip.section.staff')], expectedText: 'Meryem Aksoy' },
    { name: 'prayers', controlNames: [t('trip.section.prayers')], expectedText: 'Talbiyah' },
    { name: 'prayer-reader', controlNames: [/Talbiyah/], expectedText: t('rituals.field.translation') },
    { name: 'counter', controlNames: [back, t('rituals.title')], expectedText: '0/7' },
    { name: 'chats', controlNames: [matchRow(t('chat.title'))], expectedText: /The lifts are busy/ },
    { name: 'thread', controlNames: [/Winter Umrah/], expectedText: 'The lifts are busy, allow ten minutes.' },
    { name: 'map', controlNames: [back, t('map.title')], expectedText: t('map.showList') },
  ];
}

export function getStaffSteps(t: Translator): ScreenStep[] {
  return [
    { name: 'staff-today', login: 'admin', controlNames: [], expectedText: 'Walk to the Haram' },
    { name: 'roster', controlNames: [t('shortcuts.roster')], expectedText: 'Ahmet Aydın' },
    { name: 'manage', controlNames: [t('common.back'), t('manage.title')], expectedText: 'Classic Umrah' },
    { name: 'tour-hub', controlNames: [/Classic Umrah/], expectedText: t('documents.review.count', { total: 3 }) },
    {
      name: 'requests-review',
      controlNames: [matchRow(t('requests.review.title'))],
      expectedText: t('requests.action.approve'),
    },
  ];
}
