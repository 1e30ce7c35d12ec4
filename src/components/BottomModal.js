import {useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import Modal from 'react-native-modal';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import {COLORS, RADII, RIDE_COLORS, SIZES} from '../constants/theme';
import {useIsLandscape} from '../hooks/useIsLandscape';
import {Typography} from './Typography';

const ANIMATION_MS = 160;

const AnimatedSheet = ({
  isVisible,
  title,
  isDark,
  isWide,
  onClose,
  children,
}) => {
  const insets = useSafeAreaInsets();
  const {width, height} = useSafeAreaFrame();
  const isLandscape = useIsLandscape();
  const margins = {
    marginTop: insets.top,
    marginLeft: isLandscape && !isWide ? width / 2 : insets.left,
    marginRight: insets.right,
  };

  return (
    <Modal
      isVisible={isVisible}
      animationInTiming={ANIMATION_MS}
      animationOutTiming={ANIMATION_MS}
      backdropColor={COLORS.scrim}
      backdropOpacity={0.35}
      deviceWidth={width}
      deviceHeight={height}
      navigationBarTranslucent
      statusBarTranslucent
      useNativeDriver
      onBackButtonPress={onClose}
      onBackdropPress={onClose}
      style={[styles.modal, margins]}
    >
      <View
        style={[
          styles.sheet,
          isDark && styles.darkSheet,
          {paddingBottom: insets.bottom},
        ]}
      >
        <View style={[styles.handle, isDark && styles.darkHandle]} />
        <ScrollView
          bounces={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {title && (
            <Typography
              variant="section"
              role="heading"
              color={isDark ? RIDE_COLORS.figure : COLORS.ink}
            >
              {title}
            </Typography>
          )}
          {children}
        </ScrollView>
      </View>
    </Modal>
  );
};

/**
 * A bottom sheet, mounted when it first opens. In landscape it takes the right
 * half, beside the status, unless `isWide`.
 */
export const BottomModal = props => {
  const [hasOpened, setHasOpened] = useState(false);
  if (props.isVisible && !hasOpened) {
    setHasOpened(true);
  }
  return hasOpened && <AnimatedSheet {...props} />;
};

const styles = StyleSheet.create({
  modal: {justifyContent: 'flex-end', margin: 0},
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: COLORS.surface,
  },
  darkSheet: {backgroundColor: RIDE_COLORS.tile},
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: 8,
    borderRadius: 2,
    backgroundColor: COLORS.hairline,
  },
  darkHandle: {backgroundColor: RIDE_COLORS.control},
  content: {gap: 12, padding: SIZES.gutter, paddingTop: 10},
});
