import { useEffect } from 'react';
import { useTexts } from './useTexts';

/** Tells a browser's screen reader which language to speak. */
export function usePageLanguage() {
  const { locale } = useTexts();
  useEffect(() => {
    document.documentElement.lang = locale;
  }, [locale]);
}
