import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import {StyleSheet} from 'react-native';
import {useServices} from '../../stores/context';
import {MIN_TOUCH_SIZE, useTheme} from '../../theme';

/**
 * @typedef {object} MenuAction
 * @property {string} title
 * @property {Function} onPress
 * @property {boolean} [isDestructive]
 * @property {boolean} [isSelected]
 */

/** The system's pop-up menu. Its trigger is `children`, or else the ⋮ icon. */
export function Menu({label, actions, color = 'text', style, children}) {
  const {MenuView} = useServices().views;
  const {colors} = useTheme();
  return (
    <MenuView label={label} actions={actions} style={[styles.trigger, style]}>
      {children ?? <EllipsisVertical size={22} color={colors[color]} />}
    </MenuView>
  );
}

const styles = StyleSheet.create({
  trigger: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
