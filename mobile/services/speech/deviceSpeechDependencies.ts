import type { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import type { Platform } from 'react-native';

import type { DevicePrivacyModule } from '@/modules/device-privacy';

export type SpeechModule = Pick<
  typeof ExpoSpeechRecognitionModule,
  | 'abort'
  | 'addListener'
  | 'androidTriggerOfflineModelDownload'
  | 'getMicrophonePermissionsAsync'
  | 'getSupportedLocales'
  | 'requestMicrophonePermissionsAsync'
  | 'setAudioSessionActiveIOS'
  | 'start'
  | 'stop'
  | 'supportsOnDeviceRecognition'
>;

export interface DeviceSpeechDependencies {
  speechModule: SpeechModule;
  devicePrivacyModule: Pick<DevicePrivacyModule, 'supportsOnDeviceSpeech'>;
  platform: Pick<typeof Platform, 'OS' | 'Version'>;
}
