import Frown from 'lucide-react-native/icons/frown';
import Heart from 'lucide-react-native/icons/heart';
import Laugh from 'lucide-react-native/icons/laugh';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import ThumbsDown from 'lucide-react-native/icons/thumbs-down';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';

import { ReactionType, type Reaction } from '@/shared/api';
import type { IconComponent } from '@/shared/ui';

export const REACTION_ICONS: Record<ReactionType, IconComponent> = {
  like: ThumbsUp,
  love: Heart,
  laugh: Laugh,
  celebrate: PartyPopper,
  sad: Frown,
  dislike: ThumbsDown,
};

interface ReactionGroup {
  type: ReactionType;
  userIds: string[];
}

export function groupReactions(reactions: Reaction[]): ReactionGroup[] {
  return Object.values(ReactionType)
    .map((type) => ({
      type,
      userIds: reactions.filter((reaction) => reaction.type === type).map(({ userId }) => userId),
    }))
    .filter((group) => group.userIds.length > 0);
}
