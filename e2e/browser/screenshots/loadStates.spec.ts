import { defineLoadStateScreenshots } from '../support/defineLoadStateScreenshots';

defineLoadStateScreenshots([
  { name: 'tours/list', login: 'newPilgrim', urlPattern: /\d\/tours$/, controlNames: [] },
  { name: 'tours/detail', login: 'newPilgrim', urlPattern: /tours\/[\d-]+$/, controlNames: [/Classic Umrah/] },
  { name: 'requests/own', login: 'applicant', urlPattern: /me\/requests/, controlNames: ['Account', /My requests/] },
  { name: 'trip/today', login: 'pilgrim', urlPattern: /content$/, controlNames: [] },
  { name: 'manage/hub', login: 'admin', urlPattern: /content$/, controlNames: ['Manage', /Classic Umrah/] },
  {
    name: 'requests/review',
    login: 'admin',
    urlPattern: /\d\/requests$/,
    controlNames: ['Manage', /Classic Umrah/, /Join requests/],
  },
]);
