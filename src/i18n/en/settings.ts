export default {
  theme: 'Theme',
  system: 'System',
  light: 'Light',
  dark: 'Dark',
  language: 'Language',
  buttons: 'Timer buttons',
  vibration: 'Vibration',
  sound: 'Sound',
  seePlans: 'See plans',
  restore: 'Restore purchases',
  notificationsDenied:
    'Notifications are off. Timing still works; allow them in your phone’s settings to see running lanes on the lock screen.',
  privacy: 'No accounts, no ads, no tracking. Lanetap sends your data nowhere.',
};
