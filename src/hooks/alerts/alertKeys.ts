export const alertKeys = {
  preferences: ['alerts', 'preferences'] as const,
};
