import {useWindowDimensions, View} from 'react-native';
import ActionSheet, {ScrollView, useSheetRef} from 'react-native-actions-sheet';
import {useKeyboardState} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {t} from '../../i18n';
import {createStylesHook, RADIUS, SPACING} from '../../theme';
import {AppText} from '../controls/app_text';
import {Button} from '../controls/button';

const MAX_HEIGHT_RATIO = 0.72;

/**
 * Replaces ActionSheet's keyboard handler, whose React Native events Android
 * derives from the activity's window and not from the sheet's own.
 */
function KeyboardInset() {
  const keyboardHeight = useKeyboardState(state => state.height);
  // ActionSheet already pads the safe area, which the keyboard covers.
  const height = Math.max(0, keyboardHeight - useSafeAreaInsets().bottom);
  return <View testID="sheet-keyboard-inset" style={{height}} />;
}

/** The frame of every bottom sheet: a title, a close button and a scroll area. */
export function Sheet({title, closeLabel = t('common.done'), children}) {
  const styles = useStyles();
  const sheetRef = useSheetRef();
  const {height} = useWindowDimensions();
  return (
    <ActionSheet
      gestureEnabled
      keyboardHandlerEnabled={false}
      containerStyle={styles.sheet}
      indicatorStyle={styles.indicator}
      backdropProps={{role: 'button', 'aria-label': t('common.close')}}>
      <View style={styles.header}>
        <AppText variant="heading" role="heading" style={styles.title}>
          {title}
        </AppText>
        <Button
          label={closeLabel}
          variant="plain"
          isCompact
          onPress={() => sheetRef.current.hide()}
        />
      </View>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={{maxHeight: height * MAX_HEIGHT_RATIO}}
        contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
      <KeyboardInset />
    </ActionSheet>
  );
}

const useStyles = createStylesHook(colors => ({
  sheet: {
    borderTopLeftRadius: RADIUS.lg,
    borderTopRightRadius: RADIUS.lg,
    backgroundColor: colors.groupedBackground,
  },
  indicator: {width: 40, height: 5, backgroundColor: colors.border},
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    justifyContent: 'flex-end',
    alignItems: 'center',
    paddingLeft: SPACING.xl,
    paddingRight: SPACING.xs,
  },
  title: {flexGrow: 1, flexShrink: 1},
  content: {gap: SPACING.lg, padding: SPACING.lg, paddingTop: SPACING.sm},
}));
