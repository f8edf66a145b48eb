export const PRIVACY_NOTE = 'No account. Your practice history stays on this phone.';

export function describeLiveDataUse(providerName: string): string {
  return (
    `Live practice sends the scenario and the conversation so far through Forthright's relay to ${providerName}, ` +
    'whose AI model writes the replies and the debrief. The relay also gets a random ID to limit requests, ' +
    'and keeps none of your text.'
  );
}
