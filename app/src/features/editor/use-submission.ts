import { useState } from 'react';
import type { TextInput } from 'react-native';

const FIELD_ORDER = [
  'name',
  'quantity',
  'unit',
  'expiryDate',
  'lowStockThreshold',
  'barcode',
  'notes',
] as const;

type FieldName = (typeof FIELD_ORDER)[number];

/** Tracks a form's inputs, so that a refused save brings its first problem into view. */
export function useSubmission() {
  const [inputs] = useState(() => new Map<FieldName, TextInput | null>());
  const [submitted, setSubmitted] = useState(false);
  const focus = (name: FieldName) => inputs.get(name)?.focus();
  return {
    submitted,
    focus,
    refOf: (name: FieldName) => (input: TextInput | null) => void inputs.set(name, input),
    refuse(problems: Partial<Record<FieldName, unknown>>) {
      setSubmitted(true);
      const first = FIELD_ORDER.find(name => problems[name]);
      if (first) focus(first);
    },
    startOver: () => setSubmitted(false),
  };
}
