// Dates and times use local getters throughout. toISOString() and
// Date.parse() work in UTC, which moves an American evening to the next day.

export const padTwoDigits = value => String(value).padStart(2, '0');

export const formatIsoDate = date =>
  [date.getFullYear(), date.getMonth() + 1, date.getDate()]
    .map(padTwoDigits)
    .join('-');

/** Returns local noon, which exists on every day in every time zone. */
export const parseIsoDate = isoDate => {
  const [year, month, day] = isoDate.split('-').map(Number);
  return new Date(year, month - 1, day, 12);
};

export const formatHourMinute = date =>
  [date.getHours(), date.getMinutes()].map(padTwoDigits).join(':');

export const parseHourMinute = text => {
  const [hours, minutes] = text.split(':').map(Number);
  return {hours, minutes};
};
