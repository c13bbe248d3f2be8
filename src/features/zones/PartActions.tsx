import type { Dispatch, ReactElement } from 'react';

import { useTranslator } from '../../i18n/TranslatorContext';
import type { Zone } from '../../lib/watch/zone';
import type { DraftAction, ZoneDraft } from '../../lib/zones/zoneDraft';
import { Button, ButtonRow } from '../../ui/Button';

interface Props {
  readonly draft: ZoneDraft;
  readonly zone: Zone;
  readonly dispatch: Dispatch<DraftAction>;
}

/** The dock's buttons while a part of `zone` is selected. */
export function PartActions({ draft, zone, dispatch }: Props): ReactElement {
  const { t } = useTranslator();
  return (
    <>
      {!zone.sector && (
        <ButtonRow>
          <Button label={t('zones.addCorner')} icon="plus" onPress={() => dispatch({ type: 'addCorner' })} />
          <Button
            label={t('zones.removeCorner')}
            isDisabled={draft.selectedPart?.vertexIndex === null}
            onPress={() => dispatch({ type: 'removeCorner' })}
          />
        </ButtonRow>
      )}
      <ButtonRow>
        <Button
          label={t('watch.undo')}
          icon="undo"
          isDisabled={draft.undoStack.length === 0}
          onPress={() => dispatch({ type: 'undo' })}
        />
        <Button
          label={t('common.done')}
          variant="primary"
          onPress={() => dispatch({ type: 'selectZone', zoneIndex: draft.zoneIndex })}
        />
      </ButtonRow>
    </>
  );
}
