import {COLORS, RIDE_COLORS} from '../constants/theme';
import {t} from '../i18n';
import {BottomModal} from './BottomModal';
import {Columns} from './Columns';
import {PillButton} from './PillButton';
import {Typography} from './Typography';

export const ConfirmationPrompt = ({
  message,
  confirmLabel,
  cancelLabel,
  isDark,
  onConfirm,
  onClose,
}) => {
  const handleConfirm = () => {
    onClose();
    onConfirm();
  };

  return (
    <>
      <Typography
        variant="body"
        color={isDark ? RIDE_COLORS.label : COLORS.muted}
      >
        {message}
      </Typography>
      <Columns>
        <PillButton
          label={cancelLabel ?? t('common.cancel')}
          variant={isDark ? 'dark' : 'outlined'}
          isLarge={isDark}
          onPress={onClose}
        />
        <PillButton
          label={confirmLabel}
          variant={isDark ? 'accent' : 'danger'}
          isLarge={isDark}
          onPress={handleConfirm}
        />
      </Columns>
    </>
  );
};

export const ConfirmationModal = ({isVisible, title, ...promptProps}) => (
  <BottomModal
    isVisible={isVisible}
    title={title}
    isDark={promptProps.isDark}
    onClose={promptProps.onClose}
  >
    <ConfirmationPrompt {...promptProps} />
  </BottomModal>
);
