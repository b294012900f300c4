export const EVENT_KINDS = [
  'state_holiday',
  'religious_holiday',
  'observance',
  'festival',
];

export const PARTICIPATION_MODES = ['join', 'watch', 'both'];
