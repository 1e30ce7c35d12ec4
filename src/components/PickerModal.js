import {t} from '../i18n';
import {BottomModal} from './BottomModal';
import {PillButton} from './PillButton';

/** Hosts an inline date or time picker. */
export const PickerModal = ({title, onConfirm, onCancel, children}) => (
  <BottomModal isVisible title={title} onClose={onCancel}>
    {children}
    <PillButton label={t('common.done')} onPress={onConfirm} />
  </BottomModal>
);
