export default {
  empty: 'No sessions saved',
  emptyHint: 'Time a heat or a set, then tap Save session.',
  openTimer: 'Open the timer',
  noMatch: 'No sessions match',
  noMatchHint: 'Try another type or pool.',
  allTypes: 'All',
  allPools: 'All pools',
};
