import type { Billing } from './billing/Billing';
import type { BuildConfig } from './config/buildConfig';
import type { Connectivity } from './connectivity/Connectivity';
import type { SqlConnection } from './database/SqlConnection';
import type { RelayClient } from './relay/RelayClient';
import type { SpeechRecognizer } from './speech/SpeechRecognizer';

export interface Clock {
  getNow(): Date;
}

/** Everything that the app receives from its entry point. */
export interface AppServices {
  openSqlConnection(): Promise<SqlConnection>;
  billing: Billing;
  relayClient: RelayClient;
  speechRecognizer: SpeechRecognizer;
  connectivity: Connectivity;
  clock: Clock;
  buildConfig: BuildConfig;
}
