import {StyleSheet, View} from 'react-native';
import {useReadout} from '../../contexts/RideContext';
import {useLayoutSize} from '../../hooks/useLayoutSize';
import {CountdownDial} from './CountdownDial';
import {StatusTile} from './StatusTile';

/** Shows the status, or the countdown that replaces it. */
export const StatusArea = () => {
  const isRiding = useReadout(({state}) => state === 'riding');
  const [{width, height}, handleLayout] = useLayoutSize();
  const Content = isRiding ? StatusTile : CountdownDial;

  return (
    <View onLayout={handleLayout} style={styles.area}>
      <Content width={width} height={height} />
    </View>
  );
};

const styles = StyleSheet.create({area: {flex: 1}});
