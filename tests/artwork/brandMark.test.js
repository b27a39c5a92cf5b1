import { readFileSync } from 'node:fs';
import path from 'node:path';

import shape from '../../components/artwork/brandMarkShape.json';

test.each(shape.glyphPaths)('the web splash contains the brand mark path $d', ({ d, fill }) => {
  const html = readFileSync(path.join(__dirname, '../../public/index.html'), 'utf8');

  expect(html).toContain(`<path d="${d}" fill="${fill}" />`);
});
