export const PARTICIPATION_BADGES = {
  join: {icon: 'run', tone: 'success'},
  watch: {icon: 'eye-outline', tone: 'info'},
  both: {icon: 'account-group-outline', tone: 'success'},
};

const KIND_BADGES = {
  state_holiday: {icon: 'flag-outline', tone: 'error'},
  religious_holiday: {icon: 'candle', tone: 'warning'},
  observance: {icon: 'calendar-star', tone: 'info'},
};

/** The props of the badge that names an event: its kind for a holiday, else how to take part. */
export function getEventBadge({kind, participation}, t) {
  return KIND_BADGES[kind]
    ? {...KIND_BADGES[kind], label: t(`events.kinds.${kind}`)}
    : {
        ...PARTICIPATION_BADGES[participation],
        label: t(`events.participation.${participation}`),
      };
}
