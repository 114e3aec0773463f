import { ask } from '../device/question';
import type { Wording } from '../locales/wording';

export async function tell({ t }: Wording, title: string, message?: string): Promise<void> {
  await ask({ title, message, answers: [], dismissLabel: t('actions.ok') });
}

interface Confirmation {
  title: string;
  message?: string;
  /** Names the button that goes ahead. */
  action: string;
}

/** Asks before something that cannot be undone. */
export async function confirm({ t }: Wording, { action, ...texts }: Confirmation) {
  const answer = await ask({
    ...texts,
    answers: [{ value: true, label: action, destructive: true }],
    dismissLabel: t('actions.cancel'),
  });
  return answer === true;
}
