import { useEffect, useRef } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

interface Props {
  text: string;
  /** Whether the initial `text` is announced too. */
  announcesOnMount: boolean;
}

/** Announces each change of `text` to VoiceOver, because `aria-live` has no effect on iOS. */
export function Announcer({ text, announcesOnMount }: Props): null {
  const lastText = useRef(announcesOnMount ? null : text);
  useEffect(() => {
    if (Platform.OS === 'ios' && text !== lastText.current) {
      AccessibilityInfo.announceForAccessibility(text);
    }
    lastText.current = text;
  }, [text]);
  return null;
}
