import { setStringAsync } from 'expo-clipboard';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

interface Message {
  subject: string;
  text: string;
  link: string;
}

/** `offered`: the share sheet opened, whatever the user then did with it. */
export type ShareOutcome = 'offered' | 'copied' | 'refused';

export async function copyText(text: string): Promise<ShareOutcome> {
  const isCopied = await setStringAsync(text).catch(() => false);
  return isCopied ? 'copied' : 'refused';
}

/** Opens the system's share sheet, or copies the message where there is none. */
export async function shareMessage({ subject, text, link }: Message): Promise<ShareOutcome> {
  const message = `${text}\n${link}`;
  // In a browser expo-sharing hands these to `navigator.share`. On phones it shares only files.
  const details = { dialogTitle: subject, text };
  try {
    if (Platform.OS === 'web') await shareAsync(link, details);
    else await Share.share({ title: subject, message }, { subject });
    return 'offered';
  } catch (error) {
    const dismissed = error instanceof Error && error.name === 'AbortError';
    return dismissed ? 'offered' : copyText(message);
  }
}
