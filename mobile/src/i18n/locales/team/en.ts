export const en = {
  title: 'Team',
  hint: 'Staff, invitations, agency details',
  memberCount_one: '{{count}} member',
  memberCount_other: '{{count}} members',
  you: 'You',
  noPhone: 'No phone number',
  footer: 'To assign someone, open a tour and tap Staff.',
  agency: {
    edit: 'Edit agency',
    name: 'Agency name',
    phoneHint: 'Pilgrims see this number on every tour.',
  },
  roleHint: {
    staff: 'Works on the tours you assign.',
    admin: 'Manages every tour, all documents and the team.',
    leader: 'Does all a guide does, and decides join requests.',
    guide: 'Edits the programme, posts announcements and sees the group on the map.',
  },
  code: {
    create: 'Create code',
    share: 'Share code',
    shownOnce: 'This code is not shown again after you close it.',
  },
  invitation: {
    title: 'Invite a colleague',
    lifetime: 'Works once, for {{hours}} hours',
    instructions:
      "To join the team: sign up in Qafila with your phone number, open Account, choose “Join an agency's team” and enter this code.",
  },
  reset: {
    title: 'Reset password',
    message: 'A code lets this person choose a new password. The old one works until then.',
    warning: 'The code opens the account, passports included. Give it only when you are sure who is asking.',
    lifetime: 'Works once, for {{minutes}} minutes',
    instructions: 'To choose a new password: open Qafila, tap “Forgot your password?” and enter this code.',
  },
  removal: {
    action: 'Remove from team',
    title: 'Remove {{name}}?',
    message:
      'They lose access to your tours at once, and any codes they created stop working. They keep their own account.',
    done: 'Removed from the team',
  },
  unassign: {
    action: 'Remove from tour',
    message: 'They stop working on this tour at once, and stay in your team.',
    done: 'Removed from the tour',
  },
  staff: {
    count: {
      leader_one: '{{count}} leader',
      leader_other: '{{count}} leaders',
      guide_one: '{{count}} guide',
      guide_other: '{{count}} guides',
    },
    emptyHint: 'Add someone, so that pilgrims know whom to call.',
    unassigned: 'Add from your team',
    role: 'Role on this tour',
    assign: 'Add to tour',
    reviewsDocuments: 'Reviews documents',
    documentsHint: 'Sees passports, and shares visas and tickets.',
    adminDocumentsHint: 'Always on for an admin.',
  },
};
