/** Only a web page has to declare its language. */
export function usePageLanguage() {}
