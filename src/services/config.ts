export interface AppConfig {
  apiUrl: string;
  termsUrl: string;
  privacyUrl: string;
}

/** Reads the build's settings. Expo inlines only variables that are written out in full. */
export function readConfig(): AppConfig {
  return {
    apiUrl: requireSetting('EXPO_PUBLIC_API_URL', process.env.EXPO_PUBLIC_API_URL),
    termsUrl: requireSetting('EXPO_PUBLIC_TERMS_URL', process.env.EXPO_PUBLIC_TERMS_URL),
    privacyUrl: requireSetting('EXPO_PUBLIC_PRIVACY_URL', process.env.EXPO_PUBLIC_PRIVACY_URL),
  };
}

function requireSetting(name: string, value: string | undefined): string {
  if (!value) throw new Error(`${name} must be set when the app is built`);
  return value;
}
