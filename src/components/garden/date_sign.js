import {StyleSheet} from 'react-native';
import {formatDayRange} from '../../i18n/dates';
import {TILE_SIZE} from './map_camera';
import {Sign} from './sign';

/** Stands on the next tile, or else is held in front of the creature. */
export function DateSign({dateStart, dateEnd, hasRoomBeside}) {
  return (
    <Sign
      text={formatDayRange(dateStart, dateEnd)}
      hasPost={hasRoomBeside}
      style={[styles.sign, hasRoomBeside ? styles.beside : styles.inFront]}
    />
  );
}

const styles = StyleSheet.create({
  sign: {position: 'absolute', width: TILE_SIZE + 10},
  beside: {left: TILE_SIZE - 10, bottom: 18},
  inFront: {left: -5, bottom: 13},
});
