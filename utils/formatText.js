/** Formats a count with a regular English noun: "1 game", "3 games". */
export function formatCount(count, noun) {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** Joins items as "A, B and C". */
export function formatList(items, conjunction = 'and') {
  if (items.length < 2) return items.join('');
  return `${items.slice(0, -1).join(', ')} ${conjunction} ${items.at(-1)}`;
}

/** Upper-cases the first letter. */
export function capitalise(text) {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Formats a wait, rounded up to minutes or, past 90 minutes, to hours. */
export function formatDuration(seconds) {
  const minutes = Math.ceil(seconds / 60);
  if (minutes <= 90) return formatCount(minutes, 'minute');
  return formatCount(Math.ceil(minutes / 60), 'hour');
}

/** Returns the first `maxLength` code points of `text`, never splitting a surrogate pair. */
export function truncateText(text, maxLength) {
  return [...text].slice(0, maxLength).join('');
}
