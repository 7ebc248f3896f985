import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {Row} from '../cells/row';

/** A Row that is one of several exclusive choices. */
export function ChoiceRow({isSelected, ...props}) {
  return (
    <Row
      role="radio"
      aria-checked={isSelected}
      aria-label={[props.title, props.subtitle].filter(Boolean).join(', ')}
      icon={isSelected ? CircleCheck : Circle}
      {...props}
    />
  );
}
