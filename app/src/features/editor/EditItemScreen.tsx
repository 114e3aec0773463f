import { useState } from 'react';

import { changesBetween, draftOf, type Places } from '@expiry/core';
import { editItem, type StoredItem } from '@expiry/database';

import { Group } from '../../components/Group';
import { ModalPage } from '../../components/ModalPage';
import { PageScroll } from '../../components/Page';
import { useWording } from '../../locales/wording';
import type { RootProps } from '../../navigation/routes';
import { useFormExit } from '../../navigation/use-form-exit';
import { usePlaces } from '../../store/use-query';
import { useWrite } from '../../store/use-write';
import { ItemField, ItemGroups, UnitField } from './ItemGroups';
import { removeUnusedPhotos } from './unused-photos';
import { useItemDraft } from './use-item-draft';
import { useOpenedShelf } from './use-opened-shelf';
import { useSubmission } from './use-submission';

export function EditItemScreen(props: RootProps<'EditItem'>) {
  const places = usePlaces();
  const shelf = useOpenedShelf(props.route.params.itemId);
  return places && shelf ? <EditItemForm {...props} places={places} item={shelf.item} /> : null;
}

type Props = RootProps<'EditItem'> & { places: Places; item: StoredItem };

function EditItemForm({ navigation, route, places, item }: Props) {
  const { t, locale } = useWording();
  const write = useWrite();
  const [initial] = useState(() => draftOf(item, locale));
  const form = useItemDraft({ initial, scan: route.params.scan, itemId: item.id });
  const { submitted, refOf, refuse } = useSubmission();
  const { leave, once } = useFormExit(changesBetween(initial, form.draft) !== null);
  const shared = { form, submitted, refOf };

  async function save() {
    if (!form.fields || form.barcodeOwner) {
      return refuse({ barcode: form.barcodeOwner, ...form.problems });
    }
    const changes = changesBetween(item, form.fields);
    if (changes === null) return leave();
    const written = await form.keepingPhoto(() =>
      write(async database => {
        await editItem(database, item.id, changes);
        if ('photoRemoteId' in changes) removeUnusedPhotos(database);
      }),
    );
    if (written) leave();
  }

  return (
    <ModalPage title={t('editor.editItem')} onSave={() => void once(save)}>
      <PageScroll>
        <Group>
          <ItemField {...shared} name="name" label={t('editor.name')} />
          <UnitField {...shared} />
        </Group>
        <ItemGroups
          {...shared}
          places={places}
          onScan={() => navigation.navigate('Scanner', { form: 'EditItem', hasDraft: true })}
        />
      </PageScroll>
    </ModalPage>
  );
}
