export default {
  title: 'Pools',
  pool: 'Pool',
  firstName: 'Main pool',
  manage: 'Manage pools',
  add: 'Add pool',
  edit: 'Edit pool',
  delete: 'Delete pool',
  deleteQuestion: 'Delete this pool?',
  deleteConsequence:
    '“%{name}” will be deleted. Past sessions keep its name and length.',
  inUse: 'In use',
  length: 'Pool length',
  customLength: 'Length in metres (10 to 100)',
  laneCount: 'Lanes (1 to 12)',
  lastPool: 'The last pool can’t be deleted.',
  timingInProgress: 'Pools can’t be deleted while there are unsaved times.',
  full: 'Lanetap holds up to %{limit} pools. Delete some first.',
};
