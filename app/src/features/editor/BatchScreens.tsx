import { useState } from 'react';

import {
  type BatchDraft,
  type BatchFields,
  changesBetween,
  checkBatchDraft,
  defaultDateKind,
  ONE,
  totalOf,
  writeDate,
  writeQuantity,
} from '@expiry/core';
import { addBatch, correctBatch, type Database, type Shelf } from '@expiry/database';

import { Group } from '../../components/Group';
import { ModalPage } from '../../components/ModalPage';
import { PageScroll } from '../../components/Page';
import { Row } from '../../components/Row';
import { describeProblem } from '../../locales/problems';
import { useWording } from '../../locales/wording';
import type { RootProps } from '../../navigation/routes';
import { useFormExit } from '../../navigation/use-form-exit';
import { showNotice } from '../../store/notices';
import { useWrite } from '../../store/use-write';
import { useAskForReminders } from '../reminders/permission';
import { ExpiryField } from './ExpiryField';
import { QuantityField } from './QuantityField';
import { useOpenedShelf } from './use-opened-shelf';
import { useSubmission } from './use-submission';

export function AddBatchScreen({ route }: RootProps<'AddBatch'>) {
  const { t, quantity } = useWording();
  const shelf = useOpenedShelf(route.params.itemId);
  if (!shelf) return null;
  const { id, name, unit, categoryId } = shelf.item;
  return (
    <BatchForm
      title={t('actions.addBatch')}
      shelf={shelf}
      original={{ quantity: ONE, expiryDate: null, dateKind: defaultDateKind(categoryId) }}
      autoFocus
      store={async (database, fields) => {
        await addBatch(database, id, fields);
        showNotice({
          title: t('editor.added', { name, quantity: quantity(fields.quantity, unit) }),
        });
      }}
    />
  );
}

export function CorrectBatchScreen({ route }: RootProps<'CorrectBatch'>) {
  const { t } = useWording();
  const { itemId, batchId } = route.params;
  const shelf = useOpenedShelf(itemId);
  const batch = shelf?.stock.find(({ id }) => id === batchId);
  if (!shelf || !batch) return <ModalPage title={t('editor.correctBatch')} />;
  const { remaining, expiryDate, dateKind } = batch;
  const original = { quantity: remaining, expiryDate, dateKind };
  return (
    <BatchForm
      title={t('editor.correctBatch')}
      shelf={shelf}
      original={original}
      store={async (database, fields) => {
        const changes = changesBetween(original, fields);
        if (changes) await correctBatch(database, itemId, batchId, changes);
      }}
    />
  );
}

interface Props {
  title: string;
  shelf: Shelf;
  original: BatchFields;
  autoFocus?: boolean;
  store(database: Database, fields: BatchFields): Promise<void>;
}

function BatchForm({ title, shelf: { item, stock }, original, autoFocus, store }: Props) {
  const wording = useWording();
  const { t, locale, today, quantity } = wording;
  const write = useWrite();
  const askForReminders = useAskForReminders();
  const initial: BatchDraft = {
    quantity: writeQuantity(original.quantity, locale),
    expiryDate: original.expiryDate === null ? '' : writeDate(original.expiryDate, locale),
    dateKind: original.dateKind,
  };
  const [draft, setDraft] = useState(initial);
  const change = (changes: Partial<BatchDraft>) => setDraft(before => ({ ...before, ...changes }));
  const { submitted, refOf, refuse } = useSubmission();
  const { leave, once } = useFormExit(changesBetween(initial, draft) !== null);
  const { fields, problems } = checkBatchDraft(draft, locale, today);

  async function save() {
    if (!fields) return refuse(problems);
    if (!(await write(database => store(database, fields)))) return;
    if (fields.expiryDate !== null) askForReminders();
    leave();
  }

  return (
    <ModalPage title={title} onSave={() => void once(save)}>
      <PageScroll>
        <Group>
          <Row
            label={item.name}
            note={t('use.inStock', { quantity: quantity(totalOf(stock), item.unit) })}
          />
          <QuantityField
            ref={refOf('quantity')}
            label={t('editor.quantity')}
            value={draft.quantity}
            onChange={text => change({ quantity: text })}
            error={submitted ? describeProblem(problems.quantity, wording) : undefined}
          />
          <ExpiryField
            ref={refOf('expiryDate')}
            {...{ draft, submitted, autoFocus }}
            onChange={change}
          />
        </Group>
      </PageScroll>
    </ModalPage>
  );
}
