import { useState } from 'react';

import {
  CATEGORY_ICONS,
  checkPlaceName,
  LOCATION_KINDS,
  type Place,
  type PlaceKind,
  placeWithId,
} from '@expiry/core';
import { deletePlace, savePlace } from '@expiry/database';

import { ChoiceRow, ChoiceSheet } from '../../components/ChoiceRow';
import { Field } from '../../components/Field';
import { Group } from '../../components/Group';
import { ModalPage } from '../../components/ModalPage';
import { PageScroll } from '../../components/Page';
import { glyphOf } from '../../components/place-glyphs';
import { Row } from '../../components/Row';
import { describeProblem } from '../../locales/problems';
import { useWording } from '../../locales/wording';
import type { RootProps } from '../../navigation/routes';
import { useFormExit } from '../../navigation/use-form-exit';
import { usePlaces } from '../../store/use-query';
import { useWrite } from '../../store/use-write';
import { choicesOf } from './place-choices';

const SYMBOLS = { category: CATEGORY_ICONS, location: LOCATION_KINDS };
const FIRST_SYMBOL = { category: 'tag', location: 'other' };

export function EditPlaceScreen({ route }: RootProps<'EditPlace'>) {
  const { kind, placeId = null } = route.params;
  const places = usePlaces()?.[kind];
  return places ? <PlaceForm kind={kind} places={places} placeId={placeId} /> : null;
}

interface Props {
  kind: PlaceKind;
  places: Place[];
  placeId: string | null;
}

function PlaceForm({ kind, places, placeId }: Props) {
  const wording = useWording();
  const { t } = wording;
  const write = useWrite();
  const [place] = useState(() => placeWithId(places, placeId));
  const original = { name: place?.name ?? '', symbol: place?.symbol ?? FIRST_SYMBOL[kind] };
  const [name, setName] = useState(original.name);
  const [symbol, setSymbol] = useState(original.symbol);
  const [submitted, setSubmitted] = useState(false);
  const [moving, setMoving] = useState(false);
  const changed = name !== original.name || symbol !== original.symbol;
  const { leave, once } = useFormExit(changed);

  const others = places.filter(({ id }) => !place?.ids.includes(id));
  const checked = checkPlaceName(name, others);

  const save = () =>
    once(async () => {
      setSubmitted(!checked.ok);
      if (!checked.ok) return;
      const fields = { ids: place?.ids, name: checked.value, symbol };
      // Saving a standard place unchanged would stop it from following the app's language.
      if (!changed || (await write(database => savePlace(database, kind, fields)))) leave();
    });

  const remove = (ids: string[], moveToId?: string) =>
    once(async () => {
      const written = await write(database => deletePlace(database, kind, ids, moveToId));
      if (written?.result === 'inUse') setMoving(true);
      else if (written) leave();
    });

  return (
    <ModalPage title={t(place ? `browse.edit.${kind}` : `browse.create.${kind}`)} onSave={save}>
      <PageScroll>
        <Group>
          <Field
            label={t('editor.name')}
            autoFocus
            value={name}
            onChangeText={setName}
            onSubmitEditing={save}
            error={submitted && !checked.ok ? describeProblem(checked.problem, wording) : undefined}
          />
          <ChoiceRow<string>
            title={t(`browse.symbol.${kind}`)}
            choices={SYMBOLS[kind].map(value => ({
              value,
              label: t(`symbols.${value}`),
              glyph: glyphOf({ symbol: value }),
            }))}
            value={symbol}
            onChoose={setSymbol}
          />
        </Group>
        {place && (
          <Group>
            <Row
              label={t(`browse.delete.${kind}`)}
              tone="expired"
              onPress={() => remove(place.ids)}
            />
          </Group>
        )}
      </PageScroll>
      {place && moving && (
        <ChoiceSheet
          title={t('browse.inUseTitle', { name: place.name })}
          message={t('browse.inUseText')}
          empty={t('browse.nowhereToMove')}
          choices={choicesOf(others)}
          onChoose={moveToId => remove(place.ids, moveToId)}
          onClose={() => setMoving(false)}
        />
      )}
    </ModalPage>
  );
}
