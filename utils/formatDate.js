const DAY_FORMAT = { day: 'numeric', month: 'short' };

const FORMATS_BY_DATE_LENGTH = {
  4: { year: 'numeric' },
  7: { month: 'short', year: 'numeric' },
  10: { ...DAY_FORMAT, year: 'numeric' },
};

/** Formats YYYY-MM-DD, YYYY-MM or YYYY as "27 Oct 2026", "Oct 2026" or "2026" in any time zone. */
export function formatCalendarDate(isoDate) {
  return new Date(isoDate).toLocaleDateString('en-GB', {
    ...FORMATS_BY_DATE_LENGTH[isoDate.length],
    timeZone: 'UTC',
  });
}

/** Formats a timestamp's local day: "today", "yesterday", "6 Jan" or "28 Dec 2026". */
export function formatRelativeDay(timestamp, now = new Date()) {
  const date = new Date(timestamp);
  const yesterday = new Date(now.getFullYear(), now.getMonth(), now.getDate() - 1);
  if (date.toDateString() === now.toDateString()) return 'today';
  if (date.toDateString() === yesterday.toDateString()) return 'yesterday';
  const isSameYear = date.getFullYear() === now.getFullYear();
  return date.toLocaleDateString('en-GB', isSameYear ? DAY_FORMAT : FORMATS_BY_DATE_LENGTH[10]);
}
