import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../theme';
import {useAnnouncement} from '../../utils/use_announcement';
import {AppText} from '../controls/app_text';
import {CreatureLineup} from './creature_lineup';

/** Heads one state of a job; screen readers announce `title` as it changes. */
export function Headline({title, message, notes = []}) {
  useAnnouncement(title);
  return (
    <View style={styles.headline}>
      <CreatureLineup notes={notes} />
      <AppText variant="heading" role="heading" style={styles.text}>
        {title}
      </AppText>
      {message ? (
        <AppText color="textMuted" style={styles.text}>
          {message}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  headline: {alignItems: 'center', gap: SPACING.sm},
  text: {textAlign: 'center'},
});
