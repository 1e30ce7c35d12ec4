import {Children} from 'react';
import {StyleSheet, View} from 'react-native';

/** Lays its children out side by side, with widths in the ratio of `weights`. */
export const Columns = ({weights = [], style, children}) => (
  <View style={[styles.row, style]}>
    {Children.toArray(children).map((child, index) => (
      <View key={child.key} style={{flex: weights[index] ?? 1}}>
        {child}
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({row: {flexDirection: 'row', gap: 10}});
