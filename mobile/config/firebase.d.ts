import type { ExpoConfig } from 'expo/config';

interface FirebaseConfig {
  androidFile: string | undefined;
  iosFile: string | undefined;
  isCrashReportingEnabled: boolean;
  plugins: NonNullable<ExpoConfig['plugins']>;
}

export function getFirebaseConfig(environment: NodeJS.ProcessEnv): FirebaseConfig;
