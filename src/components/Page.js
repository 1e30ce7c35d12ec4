import {KeyboardAvoidingView, ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {COLORS, SIZES} from '../constants/theme';
import {PageHeader} from './PageHeader';

/** A preparation screen: header, content, and a footer that stays above the keyboard. */
export const Page = ({title, onBack, action, footer, children}) => {
  const insets = useSafeAreaInsets();
  // On a tab, the tab bar covers the bottom inset.
  const bottomInset = onBack ? insets.bottom : 0;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.fill}
    >
      <PageHeader title={title} onBack={onBack} action={action} />
      <View style={styles.fill}>{children}</View>
      <View
        style={[footer && styles.footerSurface, {paddingBottom: bottomInset}]}
      >
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
};

export const PageScrollView = ({children}) => (
  <ScrollView
    keyboardShouldPersistTaps="handled"
    contentContainerStyle={styles.scrollContent}
  >
    {children}
  </ScrollView>
);

const styles = StyleSheet.create({
  fill: {flex: 1},
  footerSurface: {
    backgroundColor: COLORS.surface,
    borderTopWidth: 1,
    borderTopColor: COLORS.hairline,
  },
  footer: {gap: 8, paddingHorizontal: SIZES.gutter, paddingVertical: 10},
  scrollContent: {flexGrow: 1, gap: 12, padding: SIZES.gutter},
});
