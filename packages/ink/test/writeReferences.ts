import { writeFileSync } from 'node:fs';
import { BRUSHES } from '@halfsies/shared';
import { PNG } from 'pngjs';
import { getReferenceUrl, renderReference } from './references';

for (const brush of BRUSHES) {
  const { width, height, data } = renderReference(brush);
  const png = new PNG({ width, height });
  png.data.set(data);
  writeFileSync(getReferenceUrl(brush), PNG.sync.write(png));
}
