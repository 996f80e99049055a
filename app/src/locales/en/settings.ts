export const settings = {
  editName: 'Change your name',
  language: 'Language',
  theme: 'Theme',
  themes: { system: 'System', light: 'Light', dark: 'Dark' },
  account: 'Account',
  notifications: 'Notifications',
  notificationsHelp: 'Order updates and the restaurant’s replies',
  blocked: 'Your phone blocks our notifications. Orders still update in the app.',
  unblock: 'Allow',
  delete: {
    action: 'Delete account',
    title: 'Delete your account?',
    message:
      'Your details, addresses, cards, favourites and stamps are erased for good. Payment records stay, without your name.',
    balanceTitle: 'You still have %{amount}',
    balanceMessage: 'This balance is lost with the account. To spend it first, cancel.',
    forfeit: 'Give up %{amount} and delete',
  },
  data: {
    intro: 'This is what the restaurant keeps linked to an account.',
    contact: {
      title: 'Contact details',
      detail: 'Your name and mobile number, and those of anyone you order for.',
    },
    purchases: {
      title: 'Purchases',
      detail:
        'Orders, payments, balance and stamps. For a saved card we keep its brand, expiry and last four digits, never its full number.',
    },
    location: {
      title: 'Location',
      detail: 'The delivery spots you save. A driver’s position is kept only during a delivery.',
    },
    content: {
      title: 'What you write and save',
      detail: 'Chats and their photos, notes, ratings and favourites.',
    },
    identifiers: {
      title: 'Identifiers',
      detail: 'Your account number and sign-ins. Nothing is used for advertising or tracking.',
    },
    deletion:
      'Deleting your account in Settings erases your personal data. Payment records stay, without your name.',
    staff: 'Staff accounts are removed by whoever runs the restaurant’s server.',
  },
};
