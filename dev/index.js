import {registerRootComponent} from 'expo';
import {CreatureSprite} from '../src/components/sprites/creature_sprite';

registerRootComponent(() => <CreatureSprite size={128} />);
