// expo-speech-recognition sends audio to a server, without an error, wherever it cannot honor
// requiresOnDeviceRecognition. These checks rule that out before the microphone starts.

import type { DeviceSpeechDependencies } from './deviceSpeechDependencies';
import type { SpeechErrorCode } from './SpeechRecognizer';

const PREFERRED_LOCALE = 'en-US';
/** Below Android 13, requiresOnDeviceRecognition is only a hint. */
const MIN_ANDROID_API_LEVEL = 33;
export const MODEL_DOWNLOAD_RESPONSE_TIMEOUT_MS = 1500;

export function canEnforceOnDeviceRecognition({ speechModule, platform }: DeviceSpeechDependencies): boolean {
  if (platform.OS === 'ios') return true;
  return Number(platform.Version) >= MIN_ANDROID_API_LEVEL && speechModule.supportsOnDeviceRecognition();
}

/** Returns an English locale whose model is installed on the device, or null. */
export async function findOnDeviceLocale(dependencies: DeviceSpeechDependencies): Promise<string | null> {
  const { speechModule, devicePrivacyModule, platform } = dependencies;
  const { installedLocales } = await speechModule.getSupportedLocales({});
  const englishLocales = [
    ...installedLocales.filter((locale) => locale === PREFERRED_LOCALE),
    ...installedLocales.filter((locale) => locale !== PREFERRED_LOCALE && locale.startsWith('en-')),
  ];
  if (platform.OS === 'android') return englishLocales[0] ?? null;

  // On iOS, installedLocales also lists the locales that only Apple's servers recognize.
  for (const locale of englishLocales) {
    if (await devicePrivacyModule.supportsOnDeviceSpeech?.(locale)) return locale;
  }
  return null;
}

/** Asks the system to download the model, which only Android supports. Returns the code that ends the session. */
export async function requestModelDownload({
  speechModule,
  platform,
}: DeviceSpeechDependencies): Promise<SpeechErrorCode> {
  if (platform.OS !== 'android') return 'modelMissing';

  return new Promise((resolve) => {
    // From Android 14, the library's promise stays pending for the whole download.
    const timer = setTimeout(() => resolve('modelDownloadRequested'), MODEL_DOWNLOAD_RESPONSE_TIMEOUT_MS);
    speechModule
      .androidTriggerOfflineModelDownload({ locale: PREFERRED_LOCALE })
      .then(() => resolve('modelDownloadRequested'))
      .catch(() => resolve('modelMissing'))
      .finally(() => clearTimeout(timer));
  });
}
