export const accountKeys = {
  profile: ['account', 'profile'] as const,
};
