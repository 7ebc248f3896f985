import {StyleSheet, View} from 'react-native';
import {RADIUS, SPACING} from '../../theme';
import {ART_COLORS} from '../../theme/colors';
import {AppText} from '../controls/app_text';

// Tiles do not grow with the text size; the list of all notes does.
export const MAP_FONT_SCALE_LIMIT = 1.3;

export function NameTag({text, numberOfLines = 1}) {
  return (
    <View style={styles.tag}>
      <AppText
        variant="tag"
        numberOfLines={numberOfLines}
        maxFontSizeMultiplier={MAP_FONT_SCALE_LIMIT}
        style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADIUS.sm,
    backgroundColor: ART_COLORS.label,
  },
  text: {color: ART_COLORS.labelText, textAlign: 'center'},
});
