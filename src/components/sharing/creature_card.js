import {View} from 'react-native';
import {formatNoteText} from '../../domain/note_text';
import {createStylesHook, RADIUS, SPACING} from '../../theme';
import {AppText} from '../controls/app_text';
import {useGrassColors} from '../garden/use_grass';
import {CreatureSprite} from '../sprites/creature_sprite';

/** A creature on a strip of grass, above a sheet of paper. */
export function CreatureCard({appearance, title, text, numberOfLines}) {
  const styles = useStyles();
  const grass = useGrassColors();
  return (
    <View style={styles.card}>
      <View style={[styles.grass, {backgroundColor: grass.base}]}>
        <CreatureSprite appearance={appearance} size={96} />
      </View>
      <View style={styles.paper}>
        {title.trim() !== '' && (
          <AppText variant="heading" selectable numberOfLines={numberOfLines}>
            {title}
          </AppText>
        )}
        {text !== '' && (
          <AppText selectable numberOfLines={numberOfLines} style={styles.text}>
            {text}
          </AppText>
        )}
      </View>
    </View>
  );
}

/** The CreatureCard of a note or of its snapshot. */
export function NoteCard({note, ...props}) {
  return (
    <CreatureCard
      title={note.title}
      text={formatNoteText({...note, title: ''})}
      {...props}
    />
  );
}

const useStyles = createStylesHook(colors => ({
  card: {
    overflow: 'hidden',
    borderRadius: RADIUS.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.paper,
  },
  grass: {alignItems: 'center', paddingVertical: SPACING.xs},
  paper: {gap: SPACING.sm, padding: SPACING.lg},
  text: {lineHeight: 26},
}));
