import type {LucideIcon} from 'lucide-react-native';
import Activity from 'lucide-react-native/icons/activity';
import Armchair from 'lucide-react-native/icons/armchair';
import Baby from 'lucide-react-native/icons/baby';
import Bed from 'lucide-react-native/icons/bed';
import Bike from 'lucide-react-native/icons/bike';
import BookOpen from 'lucide-react-native/icons/book-open';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Bus from 'lucide-react-native/icons/bus';
import Car from 'lucide-react-native/icons/car';
import Coffee from 'lucide-react-native/icons/coffee';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import Dog from 'lucide-react-native/icons/dog';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Flower2 from 'lucide-react-native/icons/flower-2';
import Footprints from 'lucide-react-native/icons/footprints';
import Hammer from 'lucide-react-native/icons/hammer';
import Heart from 'lucide-react-native/icons/heart';
import House from 'lucide-react-native/icons/house';
import Laptop from 'lucide-react-native/icons/laptop';
import Music from 'lucide-react-native/icons/music';
import Paintbrush from 'lucide-react-native/icons/paintbrush';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import ShowerHead from 'lucide-react-native/icons/shower-head';
import Sprout from 'lucide-react-native/icons/sprout';
import Tv from 'lucide-react-native/icons/tv';
import Users from 'lucide-react-native/icons/users';
import WashingMachine from 'lucide-react-native/icons/washing-machine';
import WavesLadder from 'lucide-react-native/icons/waves-ladder';
import Wind from 'lucide-react-native/icons/wind';

/** A key is the stored value of `Category.icon`: never rename one. */
const CATEGORY_ICONS = new Map<string, LucideIcon>([
  ['footprints', Footprints],
  ['laptop', Laptop],
  ['armchair', Armchair],
  ['sprout', Sprout],
  ['cooking-pot', CookingPot],
  ['house', House],
  ['shopping-bag', ShoppingBag],
  ['users', Users],
  ['person-standing', PersonStanding],
  ['wind', Wind],
  ['bike', Bike],
  ['dumbbell', Dumbbell],
  ['waves-ladder', WavesLadder],
  ['car', Car],
  ['bus', Bus],
  ['bed', Bed],
  ['book-open', BookOpen],
  ['tv', Tv],
  ['music', Music],
  ['paintbrush', Paintbrush],
  ['hammer', Hammer],
  ['dog', Dog],
  ['baby', Baby],
  ['shower-head', ShowerHead],
  ['briefcase', Briefcase],
  ['coffee', Coffee],
  ['washing-machine', WashingMachine],
  ['flower-2', Flower2],
  ['heart', Heart],
  ['activity', Activity],
]);

export const CATEGORY_ICON_NAMES = [...CATEGORY_ICONS.keys()];

/** A later release on another device can sync an `iconName` that this one lacks. */
export function getCategoryIcon(iconName: string): LucideIcon {
  return CATEGORY_ICONS.get(iconName) ?? Activity;
}
