export function showLanguage(language: string): void {
  document.documentElement.lang = language;
}
