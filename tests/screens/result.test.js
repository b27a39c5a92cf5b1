import { screen } from '@testing-library/react-native';

import { openResult } from '../support/buildFlow';

test('recommends Vanguard with eight parts and three passed checks at 1440p on Auto', async () => {
  await openResult({ resolution: '1440p' });

  expect(screen.getAllByText('£2,201').length).toBeGreaterThan(0);
  expect(screen.getAllByRole('link', { name: /^Buy / })).toHaveLength(8);
  expect(screen.getAllByRole('img', { name: /passed$/ })).toHaveLength(3);
});
