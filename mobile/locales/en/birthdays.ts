export const birthdays = {
  title: 'Birthdays',
  comingUp: 'Next 30 days',
  turnsToday: 'Turns {{age, number}} today',
  turned: 'Turned {{age, number}} yesterday',
  turns: 'Turns {{age, number}} · {{when}}',
  noneToday: 'No birthdays today.',
  next: 'None today. Next is {{name}}, on {{date}}.',
  empty: 'No birthdays in the next 30 days',
  emptyHint: 'Students show up here once they have a birth date.',
  seeAll: 'See all {{count}}',
  text: 'Text',
  textNamed: 'Text {{name}}',
  notification: {
    title_one: 'Birthday today',
    title_other: '{{count}} birthdays today',
    body: '{{names}}. Tap to send a text.',
  },
  settings: {
    title: 'Birthday notification',
    on: 'Notify me',
    time: 'Time',
    hint: 'Arrives on days when a student has a birthday, by the ministry’s clock. It shows first names only.',
    denied:
      'Notifications are turned off for this app, so it cannot tell you about birthdays. They still show on Home.',
    unsupported: 'Notifications need the phone app. In a browser, birthdays show on Home.',
    openSettings: 'Open Settings',
  },
} as const;
