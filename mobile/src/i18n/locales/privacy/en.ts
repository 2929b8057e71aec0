export const en = {
  title: 'Your data',
  subtitle: 'What is stored and who sees it',
  contact: {
    title: 'Name and contact details',
    body: "The staff of a tour you apply to see your name, phone and e-mail. Other pilgrims see only your name. Pilgrims can see and call the staff's phone numbers.",
  },
  documents: {
    title: 'Passports, visas and tickets',
    body: "Only you, the agency's admins and the staff they allow can open them. They are deleted 90 days after the tour ends.",
  },
  location: {
    title: 'Location',
    body: "It is shared only when you choose, and only around the tour's dates. A pilgrim's location is seen by the staff alone, and the staff's by the whole group. It is deleted after 7 days.",
  },
  messages: {
    title: 'Messages',
    body: 'Everyone on the tour sees the group chat. A private chat is shown only to the two people in it. Messages are stored on the server.',
  },
  phone: {
    title: 'On this phone',
    body: 'Your trip, messages, files and tawaf counts are saved here, so that they work without internet. Signing out removes them.',
  },
  services: {
    title: 'Notifications and crash reports',
    body: 'Notifications reach you through Apple or Google. If the app fails, it may send Google a technical report with your account number and phone model. Neither holds details of your documents.',
  },
};
