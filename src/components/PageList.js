import {FlashList} from '@shopify/flash-list';
import {StyleSheet} from 'react-native';
import {SIZES} from '../constants/theme';

// The default mounts a second screenful of rows on opening.
const DRAW_DISTANCE = 120;

// A row added above the viewport's first row must come into view.
const NO_SCROLL_ANCHORING = {disabled: true};

export const PageList = props => (
  <FlashList
    contentContainerStyle={styles.content}
    drawDistance={DRAW_DISTANCE}
    keyboardShouldPersistTaps="handled"
    maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
    {...props}
  />
);

const styles = StyleSheet.create({content: {padding: SIZES.gutter}});
