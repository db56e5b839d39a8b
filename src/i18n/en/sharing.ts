export default {
  selectToShare: 'Select students to share',
  selectAll: 'Select all shown',
  selected: {one: '1 selected', other: '%{count} selected'},
  tooMany: 'A link holds up to %{limit} students. Send the rest in another.',
  share: 'Share',
  shareCount: {one: 'Share 1 student', other: 'Share %{count} students'},
  privacy:
    'The link itself holds their names, levels and groups, but no times. Anyone who has it can read them.',
  shareLink: 'Share link',
  copyLink: 'Copy link',
  copied: 'Link copied',
  failed: 'The phone could not pass the link on. Try again.',
  pasteLink: 'Paste link',
  linkLabel: 'The link, or the message it came in',
  fromClipboard: 'Paste from clipboard',
  clipboardEmpty:
    'No text could be read from the clipboard. Paste into the box instead.',
  preview: 'Preview students',
  import: 'Import',
  importCount: {one: 'Import 1 student', other: 'Import %{count} students'},
  imported: {one: '1 student imported', other: '%{count} students imported'},
  inLink: {
    one: '1 student in this link',
    other: '%{count} students in this link',
  },
  skipped: {one: '1 will be skipped', other: '%{count} will be skipped'},
  duplicate: 'Duplicate',
  invalidHint:
    'It was cut off, comes from another version or holds over %{limit} students. Nothing has changed. Ask for it to be sent again.',
  openStudents: 'Go to Students',
};
