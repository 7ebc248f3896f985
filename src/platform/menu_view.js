import {MenuView as NativeMenuView} from '@react-native-menu/menu';
import {useColorScheme, View} from 'react-native';

function buildNativeAction({title, isDestructive, isSelected}, index) {
  return {
    id: String(index),
    title,
    attributes: {destructive: Boolean(isDestructive)},
    ...(isSelected && {state: 'on'}),
  };
}

/**
 * The native view is the accessibility element, because on iOS it hides its
 * children from VoiceOver. Unlike View, it does not convert `aria-*` props.
 */
export function MenuView({label, actions, style, children}) {
  return (
    <NativeMenuView
      accessible
      accessibilityRole="button"
      accessibilityLabel={label}
      actions={actions.map(buildNativeAction)}
      themeVariant={useColorScheme()}
      onPressAction={({nativeEvent}) => actions[nativeEvent.event].onPress()}>
      <View style={style}>{children}</View>
    </NativeMenuView>
  );
}
