import {StyleSheet, View} from 'react-native';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import {BackIcon} from '../assets/icons/strokeIcons';
import {COLORS, SIZES} from '../constants/theme';
import {t} from '../i18n';
import {TouchTarget} from './TouchTarget';
import {Typography} from './Typography';

// On a shorter screen a two-row header leaves no room above the keyboard.
const MIN_TWO_ROW_SCREEN_HEIGHT = 740;

/** The header of a tab or, with `onBack`, of a pushed screen. */
export const PageHeader = ({title, onBack, action}) => {
  const insets = useSafeAreaInsets();
  const {height} = useSafeAreaFrame();
  const isSingleRow = Boolean(onBack) && height < MIN_TWO_ROW_SCREEN_HEIGHT;

  return (
    <View style={[styles.header, {paddingTop: insets.top}]}>
      <View style={isSingleRow ? styles.singleRow : styles.twoRows}>
        {onBack ? (
          <TouchTarget
            aria-label={t('common.back')}
            onPress={onBack}
            style={styles.back}
          >
            <BackIcon />
          </TouchTarget>
        ) : (
          <Typography
            variant="label"
            color={COLORS.accent}
            style={styles.brand}
          >
            {t('common.appName')}
          </Typography>
        )}
        <Typography variant={isSingleRow ? 'section' : 'title'} role="heading">
          {title}
        </Typography>
      </View>
      {action}
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 20,
    backgroundColor: COLORS.surface,
  },
  singleRow: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 2,
  },
  twoRows: {flex: 1, paddingTop: 4, paddingBottom: 16},
  back: {
    width: SIZES.touchTarget,
    marginLeft: -16,
    alignItems: 'center',
    justifyContent: 'center',
  },
  brand: {marginTop: 14},
});
