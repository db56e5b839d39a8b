export default {
  timer: 'the lanes',
  roster: 'students and groups',
  pools: 'pools',
  settings: 'settings',
  entitlement: 'your purchase',
  history: 'some sessions',
  unreadable:
    'The stored data for %{what} could not be read, and was left untouched. Reopen Lanetap to try again.',
  damaged:
    'The stored data for %{what} is damaged. It was left untouched, and Lanetap goes on without it.',
  newer:
    'The stored data for %{what} comes from a newer Lanetap, and was left untouched. Update the app.',
  locked: 'Until then, changes to it won’t be stored.',
  unwritable:
    'The phone can’t store %{what}. Keep Lanetap open and free some space.',
};
