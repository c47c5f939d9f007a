import { defineConfig } from 'orval';

const input = './server/openapi.json';

export default defineConfig({
  client: {
    input,
    output: {
      workspace: './src/shared/api/generated',
      target: './endpoints/api.ts',
      mode: 'tags',
      client: 'react-query',
      httpClient: 'axios',
      urlEncodeParameters: true,
      override: { mutator: { path: '../send-request.ts', name: 'sendRequest' } },
    },
  },
  requestSchemas: {
    input,
    output: {
      target: './src/shared/api/generated/request-schemas.ts',
      client: 'zod',
      override: {
        zod: {
          generate: { body: true, param: false, query: false, header: false, response: false },
        },
      },
    },
  },
});
