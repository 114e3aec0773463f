import { useState } from 'react';

import { useWording } from '../../locales/wording';
import { confirm, tell } from '../../store/dialogs';
import { dismissNotice, showNotice } from '../../store/notices';
import { useServices } from '../../store/services';
import { useSetPreferences } from '../../store/state';
import { useWrite } from '../../store/use-write';

/** Signing out and deleting the account, each with its questions. */
export function useAccountExits() {
  const wording = useWording();
  const { t, count } = wording;
  const { sync } = useServices();
  const write = useWrite();
  const setPreferences = useSetPreferences();
  const [leaving, setLeaving] = useState(false);

  async function whileLeaving<Outcome>(work: () => Promise<Outcome>) {
    setLeaving(true);
    const written = await write(work);
    setLeaving(false);
    return written?.result;
  }

  async function signOut() {
    const outcome = await whileLeaving(() =>
      sync.signOut(pending =>
        confirm(wording, {
          title: t('account.pendingTitle'),
          message: t('account.pendingText', { count: pending, amount: count(pending) }),
          action: t('account.signOutAnyway'),
        }),
      ),
    );
    if (outcome !== 'signedOut') return;
    dismissNotice();
    setPreferences({ welcomed: false });
  }

  async function deleteAccount() {
    const confirmed = await confirm(wording, {
      title: t('account.deleteTitle'),
      message: t('account.deleteText'),
      action: t('actions.delete'),
    });
    const outcome = confirmed ? await whileLeaving(() => sync.deleteAccount()) : undefined;
    if (outcome === 'deleted') {
      showNotice({ title: t('account.deleted'), detail: t('account.deletedDetail') });
    } else if (outcome !== undefined) {
      const why = outcome === 'refused' ? 'account.deleteRefused' : 'account.deleteUnreachable';
      await tell(wording, t('account.deleteFailed'), t(why));
    }
  }

  return { leaving, signOut, deleteAccount };
}
