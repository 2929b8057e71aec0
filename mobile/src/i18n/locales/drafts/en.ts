export const en = {
  duplicate: {
    title: 'Duplicate tour',
    hint: 'The same tour on new dates',
    copied: 'Copied to the new dates',
    copiedHint: 'Programme, hotels, transport and prayers. Check the flights and the price before you publish.',
    omitted: 'Not copied',
    omittedHint: 'Pilgrims, staff, documents, chats and announcements.',
    done: 'Your new draft is ready',
  },
  deletion: {
    action: 'Delete draft',
    title: 'Delete this draft?',
    message: 'Its programme, hotels, transport and prayers are deleted too. This cannot be undone.',
  },
};
