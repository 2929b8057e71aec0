export const en = {
  title: 'Who has seen it',
  seenBy: 'Seen by {{seenCount}} of {{totalCount}}',
  hint: 'One phone per party. Someone who read it offline is counted when they are back online.',
  unseen: {
    filter: 'Not seen {{total}}',
    empty: 'Everyone has seen it',
    emptyHint: 'There is nobody left to call.',
  },
  seen: {
    filter: 'Seen {{total}}',
    empty: 'Nobody has seen it yet',
    emptyHint: 'Pilgrims appear here once it has been on their screen.',
  },
};
