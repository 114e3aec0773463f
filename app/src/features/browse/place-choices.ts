import type { Place } from '@expiry/core';

import type { Choice } from '../../components/ChoiceRow';
import { glyphOf } from '../../components/place-glyphs';

export function choicesOf(places: readonly Place[]): Array<Choice<string>> {
  return places.map(place => ({ value: place.id, label: place.name, glyph: glyphOf(place) }));
}
