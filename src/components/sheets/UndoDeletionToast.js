import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {useDraft, useDraftActions} from '../../contexts/DraftContext';
import {ToastHost} from '../ToastHost';

/** Offers to undo the deletion of a line until the draft changes again. */
export const UndoDeletionToast = () => {
  const {t} = useTranslation();
  const {deletion} = useDraft();
  const {updateDraft} = useDraftActions();
  const toastRef = useRef(null);

  useEffect(() => {
    if (!deletion) {
      toastRef.current.hideToast();
      return;
    }
    const {line, previousLines} = deletion;
    toastRef.current.showToast({
      message: t('sheetEditor.lineDeleted', {
        type: t(`lineTypes.${line.type}`),
        mileage: line.atMileage,
      }),
      action: {
        label: t('common.undo'),
        onPress: () => updateDraft({lines: previousLines}),
      },
    });
  }, [deletion, t, updateDraft]);

  return <ToastHost ref={toastRef} />;
};
