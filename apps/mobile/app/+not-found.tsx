import { ERROR_MESSAGES } from '@halfsies/shared';
import { MessageScreen } from '#shared/ui';

export default function NotFoundRoute() {
  return <MessageScreen title={ERROR_MESSAGES.not_found} description="Check the link, or ask for a new invite." />;
}
