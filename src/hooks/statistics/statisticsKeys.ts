export const statisticsKeys = {
  area: (params: object) => ['statistics', params] as const,
};
