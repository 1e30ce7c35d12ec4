import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef, useState} from 'react';
import {Keyboard} from 'react-native';
import {t} from '../i18n';

/**
 * Intercepts leaving the screen while `isDirty`.
 *
 * @returns `confirmation` for a ConfirmationModal, and `leaveScreen`, which
 *   goes back without asking.
 */
export const useDiscardGuard = isDirty => {
  const navigation = useNavigation();
  const [isAsking, setIsAsking] = useState(false);
  const canLeaveRef = useRef(false);

  usePreventRemove(isDirty, ({data}) => {
    if (canLeaveRef.current) {
      navigation.dispatch(data.action);
    } else {
      Keyboard.dismiss();
      setIsAsking(true);
    }
  });

  const leaveScreen = () => {
    // A double tap on Save must not also pop the screen underneath.
    if (!canLeaveRef.current) {
      canLeaveRef.current = true;
      navigation.goBack();
    }
  };

  return {
    leaveScreen,
    confirmation: {
      isVisible: isAsking,
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('discard.confirm'),
      cancelLabel: t('discard.cancel'),
      onConfirm: leaveScreen,
      onClose: () => setIsAsking(false),
    },
  };
};
