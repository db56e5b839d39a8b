/** The domain's input rules name their errors by these keys. */
export default {
  form: 'Check the fields marked above.',
  link: 'This link is invalid',
  team: 'Choose all four swimmers, or leave the lane empty.',
  required: 'This can’t be empty.',
  tooLong: 'Too long: the limit is %{limit} characters.',
  wholeNumber: 'Enter a whole number from %{min} to %{max}.',
  hexColour: 'Enter a hex colour, such as #1E90FF.',
  groupNameTaken: 'Another group already has this name.',
};
