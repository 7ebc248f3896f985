import {StyleSheet, View} from 'react-native';
import {RADIUS, SPACING} from '../../theme';
import {ART_COLORS} from '../../theme/colors';
import {AppText} from '../controls/app_text';
import {MAP_FONT_SCALE_LIMIT} from './name_tag';

/** A wooden board on a post. */
export function Sign({text, isLarge = false, hasPost = true, style}) {
  return (
    <View style={[styles.sign, style]}>
      <View style={[styles.board, isLarge && styles.largeBoard]}>
        <AppText
          variant={isLarge ? 'bodyStrong' : 'tag'}
          maxFontSizeMultiplier={isLarge ? undefined : MAP_FONT_SCALE_LIMIT}
          style={styles.text}>
          {text}
        </AppText>
      </View>
      {hasPost && <View style={[styles.post, isLarge && styles.largePost]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  sign: {alignItems: 'center', pointerEvents: 'none'},
  board: {
    maxWidth: '100%',
    paddingHorizontal: 5,
    paddingVertical: 3,
    borderRadius: 6,
    borderWidth: 2,
    borderColor: ART_COLORS.outline,
    backgroundColor: ART_COLORS.wood,
  },
  largeBoard: {
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.lg,
    borderRadius: RADIUS.md,
    borderWidth: 3,
  },
  text: {color: ART_COLORS.labelText, textAlign: 'center'},
  post: {
    width: 5,
    height: 16,
    borderBottomLeftRadius: 3,
    borderBottomRightRadius: 3,
    backgroundColor: ART_COLORS.outline,
  },
  largePost: {width: 10, height: 36},
});
