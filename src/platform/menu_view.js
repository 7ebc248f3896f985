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

export function MenuView({label, actions, style, children}) {
  return (
    <NativeMenuView
      actions={actions.map(buildNativeAction)}
      themeVariant={useColorScheme()}
      onPressAction={({nativeEvent}) => actions[nativeEvent.event].onPress()}>
      <View accessible role="button" aria-label={label} style={style}>
        {children}
      </View>
    </NativeMenuView>
  );
}
