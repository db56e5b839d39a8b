export default {
  results: 'Results',
  name: 'Event name',
  nameExample: 'Club championship final',
  kind: 'Event type',
  individual: 'Individual',
  relay: 'Relay',
  individualHint: 'Tap a lane on the timer to give it a swimmer.',
  relayHint:
    'Each Lap closes one leg, and the fourth ends the race. A lane left empty races unnamed.',
  confirm: 'Time this event',
};
