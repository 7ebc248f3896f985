import {StyleSheet, View} from 'react-native';
import {getAppearance} from '../../domain/appearance';
import {RADIUS, SPACING, useTheme} from '../../theme';
import {GRASS_COLORS} from '../../theme/colors';
import {EggPicture} from '../garden/egg_picture';
import {CreatureSprite} from '../sprites/creature_sprite';

const SPRITE_SIZE = 76;

/** The creatures of `notes` on a patch of grass, or two eggs if there are none. */
export function CreatureLineup({notes}) {
  const {isDark} = useTheme();
  const backgroundColor = GRASS_COLORS[isDark ? 'dark' : 'light'].day.base;
  return (
    <View aria-hidden>
      <View style={[styles.grass, {backgroundColor}]} />
      <View style={styles.lineup}>
        {notes.map(note => (
          <CreatureSprite
            key={note.id}
            appearance={getAppearance(note)}
            size={SPRITE_SIZE}
          />
        ))}
        {notes.length === 0 && (
          <>
            <EggPicture kind="text" size={SPRITE_SIZE} />
            <EggPicture kind="list" size={SPRITE_SIZE} />
          </>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  lineup: {
    flexDirection: 'row',
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  grass: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: 36,
    borderRadius: RADIUS.pill,
  },
});
