import {useMemo} from 'react';
import {useDraft, useDraftActions} from '../../contexts/DraftContext';
import {t} from '../../i18n';
import {ToastHost} from '../ToastHost';

const createToast = ({line, previousLines}, updateDraft) => ({
  message: t('sheetEditor.lineDeleted', {
    type: t(`lineTypes.${line.type}`),
    mileage: line.atMileage,
  }),
  action: {
    label: t('common.undo'),
    onPress: () => updateDraft({lines: previousLines}),
  },
});

/** Offers to undo the deletion of a line until the draft changes again. */
export const UndoDeletionToast = () => {
  const {deletion} = useDraft();
  const {updateDraft} = useDraftActions();
  const toast = useMemo(
    () => deletion && createToast(deletion, updateDraft),
    [deletion, updateDraft],
  );
  return <ToastHost toast={toast} />;
};
