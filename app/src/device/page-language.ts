/** Only a browser needs telling: it picks fonts, line breaks and its reading voice by this. */
export const showLanguage: (language: string) => void = () => undefined;
