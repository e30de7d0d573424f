export const privacy = {
  title: 'Privacy',
  headline: 'Your data stays in the app',
  summary:
    'Brindalo is free. It has no ads, no purchases and no tracking, and your data is never sold.',
  topics: {
    names: {
      title: 'Your name',
      body: 'You choose the name that each event sees. Behind a nickname, no guest or administrator can get your full name, unless you let that event’s administrators see it. You can take that back.',
    },
    contacts: {
      title: 'Phone and email',
      body: 'Both are private until you share them, each on its own, and then only the administrators of your events see them. That ends as soon as you switch it off or leave.',
    },
    answers: {
      title: 'Answers and payments',
      body: 'Only you and the event’s administrators see them. Other guests see just your shown name and how many come with you. Brindalo records payments; it never moves money.',
    },
    exports: {
      title: 'What leaves the app',
      body: 'Sheets for the restaurant, payment files and texts for a group chat hold no guest’s name, phone or email. A sheet can include written answers, such as allergies.',
    },
    storage: {
      title: 'Where it’s kept',
      body: 'On Google’s Firebase, which runs our sign-in and database. This device keeps a copy of your events for offline use until you sign out.',
    },
    deletion: {
      title: 'Deleting it',
      body: 'Deleting your account in Profile erases your profile, contact details, companions, answers and payment records.',
    },
  },
};
