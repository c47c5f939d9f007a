import { commonText } from './common';
import { detailText } from './detail';
import { errorText } from './errors';
import { formText } from './form';
import { groupText } from './groups';
import { inviteText } from './invites';
import { listText } from './list';
import { participantText } from './participants';

export const event = {
  ...commonText,
  ...listText,
  ...formText,
  ...detailText,
  ...participantText,
  ...groupText,
  ...inviteText,
  ...errorText,
} as const;
