import { requestSchemas } from '@/shared/api';

export const MAX_BODY_LENGTH = requestSchemas.editMessageBodyBodyMax;
/** Of a question, a title, an option or an item. */
export const MAX_LINE_LENGTH = requestSchemas.postMessageBodyThreePayloadQuestionMax;

export const ITEM_COUNT_LIMITS = {
  poll: {
    min: requestSchemas.postMessageBodyThreePayloadOptionsMin,
    max: requestSchemas.postMessageBodyThreePayloadOptionsMax,
  },
  checklist: {
    min: requestSchemas.postMessageBodyFourPayloadItemsMin,
    max: requestSchemas.postMessageBodyFourPayloadItemsMax,
  },
};
