import { generatedApi } from './generated';

export const { useGetItemCatalogQuery, useGetQuoteQuery, useGetVehicleRecommendationQuery } =
  generatedApi;
