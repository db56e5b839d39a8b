/** The domain's input rules name their errors by these keys. */
export default {
  required: 'This can’t be empty.',
  tooLong: 'Too long: the limit is %{limit} characters.',
  wholeNumber: 'Enter a whole number from %{min} to %{max}.',
  hexColour: 'Enter a hex colour, such as #1E90FF.',
  groupNameTaken: 'Another group already has this name.',
};
