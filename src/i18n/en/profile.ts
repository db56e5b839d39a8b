export default {
  bests: 'Personal bests',
  bestsHint: 'Tap one to chart its progression.',
  poolOfLength: '%{lengthM} m pool',
  chart: {
    one: 'Progression chart of 1 swim',
    other: 'Progression chart of %{count} swims',
  },
  noSwims: 'No swims yet',
  noSwimsHint: 'Give this student a lane and save the session.',
};
