/** Formats pence as whole pounds, rounding half up: 228450 gives "£2,285". */
export function formatPounds(pence) {
  const pounds = String(Math.round(pence / 100));
  // Intl.NumberFormat is slow on Hermes, and prices fill long lists.
  return `£${pounds.replace(/\B(?=(\d{3})+$)/g, ',')}`;
}

/** Formats a price difference: "£640 less", "£30 more" or "the same price". */
export function formatPriceDifference(differencePence) {
  if (Math.abs(differencePence) < 50) return 'the same price';
  return `${formatPounds(Math.abs(differencePence))} ${differencePence < 0 ? 'less' : 'more'}`;
}
