import {useTranslation} from 'react-i18next';
import {BottomModal} from './BottomModal';
import {PillButton} from './PillButton';

/** Hosts an inline date or time picker. */
export const PickerModal = ({title, onConfirm, onCancel, children}) => {
  const {t} = useTranslation();
  return (
    <BottomModal isVisible title={title} onClose={onCancel}>
      {children}
      <PillButton label={t('common.done')} onPress={onConfirm} />
    </BottomModal>
  );
};
