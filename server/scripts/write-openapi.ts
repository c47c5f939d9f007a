import { writeFile } from 'node:fs/promises';

import { buildOpenApiDocument } from './build-openapi-document.ts';

const outputFile = new URL('../openapi.json', import.meta.url);
await writeFile(outputFile, `${JSON.stringify(buildOpenApiDocument(), null, 2)}\n`);
