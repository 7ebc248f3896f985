import {TextInput, View} from 'react-native';

/** Tests pick with `changeText(label, '2027-04-03')` or `'17:30'`. */
export function DateTimePicker({label, value, children, onChange}) {
  return (
    <View>
      {children}
      <TextInput aria-label={label} value={value} onChangeText={onChange} />
    </View>
  );
}
