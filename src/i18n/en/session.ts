export default {
  title: 'Title',
  notes: 'Notes',
  included: 'Swims included: %{included} of %{total}',
  stoppedTogether: 'Ended by General Stop',
  stoppedTogetherNote:
    'General Stop ended several swims at the same instant. Check that they had finished.',
  discardTimes: 'Discard times',
  discardQuestion: 'Discard these times?',
  discardConsequence: {
    one: 'The unsaved swim and its splits will be gone for good.',
    other: 'All %{count} unsaved swims and their splits will be gone for good.',
  },
  edit: 'Edit title and notes',
  correct: 'Correct swim',
  wholeEvent: 'Style and distance change for the whole event.',
  delete: 'Delete session',
  deleteQuestion: 'Delete this session?',
  deleteConsequence: {
    one: '“%{title}” will be gone for good, with its swim, its splits and any personal best set in it.',
    other:
      '“%{title}” will be gone for good, with its %{count} swims, their splits and any personal bests set in it.',
  },
  deleted: 'Session deleted',
  changeFailed:
    'The phone could not store the change. Free some space and try again.',
  pdfExport: 'Export PDF',
  csvExport: 'Export CSV',
  exportFailed: 'The export failed: %{cause}',
  exportTimedOut: 'The export took too long and was stopped.',
};
