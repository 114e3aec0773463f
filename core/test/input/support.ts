import fc from 'fast-check';

export const LANGUAGES = ['en', 'de', 'es', 'fr', 'hi', 'it', 'ja', 'pl', 'uk'];
const REGIONS = ['US', 'GB', 'DE', 'CH', 'FR', 'MX', '419', 'IN', 'JP', 'PL', 'UA', 'CA', 'SE'];
export const LOCALES = LANGUAGES.flatMap(language => [
  language,
  ...REGIONS.map(region => `${language}-${region}`),
]);
export const anyLocale = fc.constantFrom(...LOCALES);

export function check(property) {
  fc.assert(property, { seed: 2028, numRuns: Number(process.env.FUZZ_RUNS ?? 500) });
}

/** Arbitrary text, and jumbles of the pieces that a reader looks for. */
export function jumbleOf(...pieces) {
  return fc.oneof(
    { weight: 1, arbitrary: fc.string({ unit: 'binary' }) },
    { weight: 6, arbitrary: fc.string({ unit: fc.constantFrom(...pieces), maxLength: 7 }) },
  );
}

const shifted = (pattern, offset) => text =>
  text.replace(pattern, character => String.fromCharCode(character.charCodeAt(0) + offset));

/** Ways of typing or pasting the same text. */
export const anyRetyping = fc.constantFrom(
  text => text,
  text => ` ${text}\t\r\n`,
  text => `\ufeff\u200e${text}\u200b`,
  text => text.replaceAll(' ', '\u00a0'),
  text => text.toUpperCase(),
  text => text.normalize('NFD'),
  shifted(/[!-~]/g, 0xfee0),
  shifted(/\d/g, 0x936),
);

export const outcome = reading =>
  reading.ok ? reading.value : (reading.readings ?? reading.problem);
