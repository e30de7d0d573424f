export const profile = {
  title: 'Profile',
  homeTab: 'Home',
  names: {
    title: 'Your name',
    fullName: 'Full name',
    nickname: 'Nickname',
    showNickname: 'Show my nickname',
    showingNickname: 'Your full name stays private.',
    showingFullName: 'Others see your full name.',
    nicknameMissing: 'Add a nickname to keep your full name private.',
    onlyNickname: 'You never have to give a full name.',
    save: 'Save name',
  },
  preview: {
    title: 'How others see you',
    unsaved: 'Not saved yet',
    guests: 'Guests see',
    administrators: 'Administrators see',
    noName: 'No name yet',
    nameOnly: 'Only this name',
    hiddenList: 'Hidden: this event’s guest list is private',
    noContacts: 'No phone or email',
  },
  reveal: {
    title: 'Show your full name?',
    message: 'People will see “{{fullName}}” instead of your nickname in:',
    otherEvents_one: '{{count}} event you’re no longer in',
    otherEvents_other: '{{count}} events you’re no longer in',
    confirm: 'Show full name',
    cancel: 'Keep it private',
  },
  events: {
    title: 'In each event',
    subtitle: 'Your full name at work, a nickname among friends.',
    asNickname: 'As {{name}} (nickname)',
    asFullName: 'As {{name}} (full name)',
    fullNameShared: 'Administrators see your full name',
  },
  contacts: {
    title: 'Contact details',
    subtitle:
      'Only the administrators of your events can see these, and only while you share them.',
    private: 'Only you can see it.',
    shared: 'Administrators of your events can see it.',
    saveAndShare: 'Save and share',
    phone: {
      label: 'Phone',
      add: 'Add your phone number',
      share: 'Share my phone',
      hint: 'With its country code if it’s from abroad.',
      remove: 'Remove phone',
    },
    email: {
      label: 'Email',
      add: 'Add a contact email',
      share: 'Share my email',
      hint: 'It can differ from the one you sign in with.',
      remove: 'Remove email',
    },
  },
  account: {
    title: 'Account',
    anonymous: 'Guest without an account',
    notifications: 'Notifications',
    notificationsDetail: 'Turn them on or off in your phone’s settings',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    anonymousTitle: 'Sign out and lose access?',
    message:
      'Your data is removed from this device. Sign in again to get your events back.',
    anonymousMessage:
      'You haven’t linked an account, so you won’t be able to get back to your events, answers or payments. Link an account first to keep them.',
    unsent_one: '{{count}} change hasn’t been sent yet and will be lost.',
    unsent_other: '{{count}} changes haven’t been sent yet and will be lost.',
  },
  deleteAccount: {
    title: 'Delete account',
    warningTitle: 'This can’t be undone',
    warning:
      'Your profile, phone and email are erased, along with your companions, answers and payment records. Your places go to other guests. Deleting doesn’t refund anything you have paid.',
    eventsTitle: 'What happens to your events',
    outcomes: {
      leave: {
        badge: 'You leave',
        detail: 'Your party, answers and payments are removed.',
      },
      handOver: {
        badge: 'Handed over',
        detail:
          '{{name}} becomes the organizer. Your party, answers and payments are removed.',
      },
      delete: {
        badge: 'Deleted',
        detail:
          'It has no other administrator, so it’s deleted for everyone. Name one first to keep it.',
      },
    },
    chooseAdministrator: 'Name an administrator',
    submit: 'Delete my account',
    confirmTitle: 'Delete your account for good?',
    confirmMessage: 'Your data is erased and can’t be recovered.',
    confirmEvents_one:
      'Your data is erased, and {{count}} event is deleted for all its guests.',
    confirmEvents_other:
      'Your data is erased, and {{count}} events are deleted for all their guests.',
    confirm: 'Delete for good',
    interruptedTitle: 'The deletion may not have finished',
    interrupted:
      'Check your connection and run it again. It picks up where it stopped.',
    done: 'Your account has been deleted.',
    signedOutTitle: 'Sign in first',
    signedOutMessage: 'Sign in to the account that you want to delete.',
  },
  eventName: {
    title: 'Your name here',
    choiceTitle: 'What should we call you?',
    choiceSubtitle: 'This choice is for this event only.',
    sources: {
      profile: 'Same as my profile',
      fullName: 'My full name',
      nickname: 'A nickname',
    },
    fullNameMissing: 'You haven’t given one',
    nicknameDetail: 'Your usual one, or one just for this event',
    nickname: 'Nickname for this event',
    fullNameHint: 'It’s saved to your profile.',
    requestTitle: 'The hosts ask for your full name',
    requestReason: '“{{reason}}”',
    requestWithdrawn: 'The hosts no longer ask for your full name',
    consent: 'Let administrators see my full name',
    consentDetail:
      'Only in this event’s panel. You can take it back at any time.',
  },
  guestList: {
    title: 'Who’s coming',
    goingCount_one: '{{count}} person going',
    goingCount_other: '{{count}} people going',
    unlistedCount_one: 'And {{count}} more person who isn’t on the app',
    unlistedCount_other: 'And {{count}} more people who aren’t on the app',
    self: 'You · change your name',
    showMore: 'Show more',
    hiddenTitle: 'The guest list is private',
    hiddenMessage:
      'The hosts have hidden who’s coming. Other guests can’t see your name either.',
    hiddenForGuests: 'Hidden from guests. Only administrators see this list.',
    changeName: 'Change how hosts see you',
    emptyTitle: 'Nobody has said yes yet',
    emptyMessage: 'Guests appear here once they’re going.',
  },
};
