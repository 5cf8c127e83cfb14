import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { renderReport } from './reviewReport/renderReport';

const OUTPUT_PATH = 'output/clinical-review.html';

mkdirSync(path.dirname(OUTPUT_PATH), { recursive: true });
writeFileSync(OUTPUT_PATH, await renderReport());
console.log(`Wrote ${OUTPUT_PATH}`);
