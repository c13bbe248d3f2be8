import type { ReactElement } from 'react';

import { useTranslator } from '../../i18n/TranslatorContext';
import type { Circle } from '../../lib/watch/types';
import { Button, ButtonRow } from '../../ui/Button';
import { useSendCommand } from '../watch/useSendCommand';
import { useReanchorDraft } from './useReanchorDraft';

interface Props {
  readonly edits: Partial<Circle>;
  readonly onConfirm: (circle: Circle) => void;
}

export function ReanchorActions({ edits, onConfirm }: Props): ReactElement {
  const { t } = useTranslator();
  const sendCommand = useSendCommand();
  const draft = useReanchorDraft(edits);
  return (
    <ButtonRow>
      <Button label={t('reanchor.cancel')} onPress={() => sendCommand({ type: 'resume' })} />
      {draft && <Button label={t('reanchor.confirm')} variant="primary" onPress={() => onConfirm(draft.circle)} />}
    </ButtonRow>
  );
}
