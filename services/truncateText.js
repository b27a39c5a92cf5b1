/** Returns the first `maxLength` code points of `text`, never splitting a surrogate pair. */
export function truncateText(text, maxLength) {
  return [...text].slice(0, maxLength).join('');
}
