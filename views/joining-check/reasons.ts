import {messages} from './messages';

export const SHORTFALL_REASONS = {
  beforeJoining: {tone: 'danger', message: messages.beforeJoining},
  onBoard: {tone: 'danger', message: messages.onBoard},
  tooSoonAfter: {tone: 'warning', message: messages.tooSoonAfter},
} as const;
