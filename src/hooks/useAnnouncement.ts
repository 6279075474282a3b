import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Announces `text` through VoiceOver or TalkBack whenever it changes. Phones announce neither the
 * "alert" nor the "status" role; browsers do, and there this hook has no effect.
 */
export function useAnnouncement(text: string | null): void {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
