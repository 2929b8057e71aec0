export const en = {
  announce: 'Announce',
  editToday: 'Edit today',
  rollCall: 'Roll call',
  roster: 'Roster',
};
