import {useState} from 'react';
import {t} from '../../i18n';
import {BottomModal} from '../BottomModal';
import {ConfirmationPrompt} from '../ConfirmationModal';
import {PillButton} from '../PillButton';

// The confirmation replaces the menu inside one modal, because iOS cannot
// present a modal while another is closing.
export const SheetMenuModal = ({
  sheet,
  onOpen,
  onDuplicate,
  onDelete,
  onClose,
}) => {
  const [isDeleting, setIsDeleting] = useState(false);

  const selectAction = action => {
    onClose();
    action(sheet);
  };

  return (
    <BottomModal
      isVisible
      title={isDeleting ? t('sheets.deleteTitle') : sheet.name}
      onClose={onClose}
    >
      {isDeleting ? (
        <ConfirmationPrompt
          message={t('sheets.deleteMessage', {name: sheet.name})}
          confirmLabel={t('sheets.deleteConfirm')}
          onConfirm={() => onDelete(sheet.id)}
          onClose={onClose}
        />
      ) : (
        <>
          <PillButton
            label={t('sheets.edit')}
            variant="tinted"
            onPress={() => selectAction(onOpen)}
          />
          <PillButton
            label={t('sheets.duplicate')}
            variant="tinted"
            onPress={() => selectAction(onDuplicate)}
          />
          <PillButton
            label={t('sheets.delete')}
            variant="danger"
            onPress={() => setIsDeleting(true)}
          />
          <PillButton
            label={t('common.cancel')}
            variant="outlined"
            onPress={onClose}
          />
        </>
      )}
    </BottomModal>
  );
};
