import BedDouble from 'lucide-react-native/icons/bed-double';
import Fuel from 'lucide-react-native/icons/fuel';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import House from 'lucide-react-native/icons/house';
import MountainSnow from 'lucide-react-native/icons/mountain-snow';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Ticket from 'lucide-react-native/icons/ticket';
import TrainFront from 'lucide-react-native/icons/train-front';
import Utensils from 'lucide-react-native/icons/utensils';
import Zap from 'lucide-react-native/icons/zap';

import type { ExpenseCategory } from '@/shared/api';
import type { IconComponent } from '@/shared/ui';

export const CATEGORY_ICONS: Record<ExpenseCategory, IconComponent> = {
  food: Utensils,
  groceries: ShoppingBasket,
  lodging: BedDouble,
  fuel: Fuel,
  transport: TrainFront,
  tickets: Ticket,
  activities: MountainSnow,
  shopping: ShoppingBag,
  home: House,
  utilities: Zap,
  health: HeartPulse,
  other: ReceiptText,
};
