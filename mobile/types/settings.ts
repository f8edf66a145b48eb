export type Appearance = 'system' | 'light' | 'dark';

export interface Settings {
  onboardingDone: boolean;
  installId: string;
  appearance: Appearance;
  areChoicesVisible: boolean;
  /** The model provider that the user agreed to send text to. A build with another provider asks again. */
  consentedProviderName: string | null;
}
