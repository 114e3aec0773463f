import { fitsIn, TEXT_LIMITS } from '../records';
import { asNumericText } from './text';

export type BarcodeType = 'ean-13' | 'ean-8' | 'upc-a' | 'upc-e' | 'qr';

export type BarcodeReading =
  /** `value` is stored and shown. Two codes match when they share one of their `keys`. */
  | { ok: true; value: string | null; keys: string[]; wrongCheckDigit: boolean }
  | { ok: false; problem: 'tooLong' | 'unreadable' };

const RETAIL_CODE = /^(?:\d{8}|\d{12,14})$/;
const GTIN_LENGTH = 14;

/** Reads a typed code, or a scanned one when the scanner's `type` is given. */
export function readBarcode(text: string, type?: BarcodeType): BarcodeReading {
  const trimmed = text.trim();
  if (!fitsIn(trimmed, TEXT_LIMITS.barcode)) return { ok: false, problem: 'tooLong' };
  // A binary QR code cannot be stored as text, and cleaning it could make two codes equal.
  if (trimmed.includes('\0') || /\p{Cs}/u.test(trimmed))
    return { ok: false, problem: 'unreadable' };

  const plain = asNumericText(trimmed);
  if (plain === '') return { ok: true, value: null, keys: [], wrongCheckDigit: false };

  // This holds for a QR code too, since the stored value no longer says how it was scanned.
  const digits = plain.replace(/[ -]/g, '');
  if (RETAIL_CODE.test(digits)) return readRetailCode(digits, type);
  return { ok: true, value: trimmed, keys: [trimmed], wrongCheckDigit: false };
}

function readRetailCode(digits: string, type?: BarcodeType): BarcodeReading {
  const expanded = expandUpcE(digits);
  const validCodes = [digits, expanded].filter(code => code !== null).filter(hasRightCheckDigit);

  const scanned = type === 'upc-e' ? expanded : type === 'ean-8' ? digits : null;
  if (scanned !== null && validCodes.includes(scanned)) {
    return { ok: true, value: scanned, keys: [toGtin(scanned)], wrongCheckDigit: false };
  }

  const isValid = validCodes.length > 0;
  const keys = [...new Set((isValid ? validCodes : [digits]).map(toGtin))];
  return { ok: true, value: digits, keys, wrongCheckDigit: !isValid && type !== 'qr' };
}

function toGtin(code: string): string {
  return code.padStart(GTIN_LENGTH, '0');
}

function hasRightCheckDigit(code: string): boolean {
  const weighted = [...toGtin(code)].map((digit, index) => Number(digit) * (index % 2 ? 1 : 3));
  return weighted.reduce((sum, term) => sum + term) % 10 === 0;
}

/** The UPC-A that a UPC-E stands for. Its seventh digit says where the zeros were left out. */
function expandUpcE(code: string): string | null {
  if (!/^[01]\d{7}$/.test(code)) return null;
  const layout = Number(code.charAt(6));
  const check = code.charAt(7);
  if (layout <= 2) return `${code.slice(0, 3)}${layout}0000${code.slice(3, 6)}${check}`;
  if (layout <= 4) return `${code.slice(0, layout + 1)}00000${code.slice(layout + 1, 6)}${check}`;
  return `${code.slice(0, 6)}0000${layout}${check}`;
}
