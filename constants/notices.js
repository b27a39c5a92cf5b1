export const AFFILIATE_DISCLOSURE =
  'We earn a commission when you buy through our links. It never affects which parts we recommend.';
export const PRICE_NOTE = 'Prices are estimates; the checkout price can differ.';
export const NO_BENCHMARK_DATA = 'No benchmark data';
export const DEVICE_WRITE_FAILURE =
  'We couldn’t store that on this device. Free up some space, then try again.';
