import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../theme';
import {AppText} from './app_text';

/** A centred picture and explanation; `children` offer the next step. */
export function EmptyState({picture, title, message, children}) {
  return (
    <View style={styles.container}>
      {picture}
      <AppText variant="heading" role="heading" style={styles.text}>
        {title}
      </AppText>
      {message ? (
        <AppText color="textMuted" style={styles.text}>
          {message}
        </AppText>
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.xl,
  },
  text: {textAlign: 'center'},
});
