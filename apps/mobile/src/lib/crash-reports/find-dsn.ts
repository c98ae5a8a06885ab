export const findDsn = async (): Promise<string | undefined> => process.env.EXPO_PUBLIC_SENTRY_DSN;
