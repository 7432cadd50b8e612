import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

/** Has the screen reader say the text when it appears or changes. */
export const useAnnouncement = (text: string | undefined): void => {
  useEffect(() => {
    if (text) {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text]);
};
