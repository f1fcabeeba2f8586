export default {
  input: './server/openapi.json',
  output: { path: 'src/api/generated', header: ['// @ts-nocheck'] },
  plugins: [
    { name: '@hey-api/client-axios', throwOnError: true },
    '@hey-api/typescript',
    '@hey-api/sdk',
  ],
};
