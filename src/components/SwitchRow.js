import {Switch} from 'react-native';
import {COLORS} from '../constants/theme';
import {ActionRow} from './ActionRow';

const TRACK_COLORS = {false: COLORS.switchTrack, true: COLORS.accent};

/** The whole row toggles, because a switch alone is under the touch size. */
export const SwitchRow = ({title, hint, value, onChange}) => (
  <ActionRow
    title={title}
    hint={hint}
    role="switch"
    aria-checked={value}
    onPress={() => onChange(!value)}
    trailing={
      <Switch
        value={value}
        trackColor={TRACK_COLORS}
        thumbColor={COLORS.surface}
        activeThumbColor={COLORS.surface}
      />
    }
  />
);
