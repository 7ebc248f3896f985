import {View} from 'react-native';

const INPUT_STYLE = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  boxSizing: 'border-box',
  opacity: 0,
  cursor: 'pointer',
};

/** Opens the browser's own picker from a transparent input over `children`. */
export function DateTimePicker({
  mode,
  label,
  value,
  minimumDay,
  maximumDay,
  style,
  children,
  onChange,
}) {
  return (
    <View style={style}>
      {children}
      <input
        type={mode}
        required
        aria-label={label}
        value={value}
        min={minimumDay}
        max={maximumDay}
        style={INPUT_STYLE}
        onClick={({target}) => target.showPicker()}
        onChange={({target}) => target.value && onChange(target.value)}
      />
    </View>
  );
}
