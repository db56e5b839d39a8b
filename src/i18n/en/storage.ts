export default {
  timer: 'the lanes',
  roster: 'students and groups',
  pools: 'pools',
  settings: 'settings',
  entitlement: 'your purchase',
  history: 'some sessions',
  unreadable: 'Can’t read %{what}. Nothing was erased: reopen Lanetap.',
  damaged:
    'Data for %{what} is damaged. It was set aside, and Lanetap goes on without it.',
  newer: 'A newer Lanetap stored %{what}. Nothing was erased: update the app.',
  locked: 'Changes won’t be stored.',
  unwritable:
    'The phone can’t store %{what}. Keep Lanetap open and free some space.',
};
