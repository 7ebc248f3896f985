import {useState} from 'react';
import {
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
} from 'react-native';
import {AppText} from '../src/components/controls/app_text';
import {Touchable} from '../src/components/controls/touchable';
import {t} from '../src/i18n';
import {
  createStylesHook,
  FLOATING_SHADOW,
  MIN_TOUCH_SIZE,
  RADIUS,
  SPACING,
} from '../src/theme';

const MENU_WIDTH = 240;

function fitInside(start, size, containerSize) {
  return Math.max(
    SPACING.sm,
    Math.min(start, containerSize - size - SPACING.sm),
  );
}

function MenuPopup({label, actions, anchor, onClose}) {
  const styles = useStyles();
  const {width, height} = useWindowDimensions();
  const position = {
    left: fitInside(anchor.x - MENU_WIDTH / 2, MENU_WIDTH, width),
    top: fitInside(anchor.y + 20, actions.length * MIN_TOUCH_SIZE, height),
  };
  return (
    <Modal transparent aria-label={label} onRequestClose={onClose}>
      <Pressable
        role="button"
        aria-label={t('common.close')}
        style={StyleSheet.absoluteFill}
        onPress={onClose}
      />
      <ScrollView role="menu" style={[styles.menu, position]}>
        {actions.map(({title, isDestructive, isSelected, onPress}, index) => (
          <Touchable
            key={index}
            role="menuitem"
            style={[styles.item, isSelected && styles.selected]}
            onPress={() => {
              onClose();
              onPress();
            }}>
            <AppText
              color={isDestructive ? 'danger' : 'text'}
              numberOfLines={1}>
              {title}
            </AppText>
          </Touchable>
        ))}
      </ScrollView>
    </Modal>
  );
}

/** Stands in for the native menu, which has no browser form. */
export function MenuView({label, actions, style, children}) {
  const [anchor, setAnchor] = useState(null);
  return (
    <>
      <Touchable
        aria-label={label}
        style={style}
        onPress={({nativeEvent}) =>
          setAnchor({x: nativeEvent.pageX ?? 0, y: nativeEvent.pageY ?? 0})
        }>
        {children}
      </Touchable>
      {anchor && (
        <MenuPopup
          label={label}
          actions={actions}
          anchor={anchor}
          onClose={() => setAnchor(null)}
        />
      )}
    </>
  );
}

const useStyles = createStylesHook(colors => ({
  menu: {
    position: 'absolute',
    width: MENU_WIDTH,
    maxHeight: '90%',
    borderRadius: RADIUS.md,
    backgroundColor: colors.card,
    boxShadow: FLOATING_SHADOW,
  },
  item: {justifyContent: 'center', paddingHorizontal: SPACING.lg},
  selected: {backgroundColor: colors.accentSoft},
}));
