/** @type {import('@rtk-query/codegen-openapi').ConfigFile} */
module.exports = {
  schemaFile: 'server/openapi.json',
  apiFile: './src/store/api/baseApi.ts',
  apiImport: 'baseApi',
  outputFile: './src/store/api/generated.ts',
  exportName: 'generatedApi',
  useUnknown: true,
  // These POSTs store nothing, so their replies are cached like those of a GET.
  endpointOverrides: [{ pattern: ['getQuote', 'getVehicleRecommendation'], type: 'query' }],
  // The driver app, the payment provider and browsers call the excluded paths.
  filterEndpoints: (_name, { path }) => !/^\/(driver|webhooks|share|health)\b/.test(path),
};
