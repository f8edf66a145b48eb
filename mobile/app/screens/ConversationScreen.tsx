import type { ReactElement } from 'react';

import { LoadingPage } from '@/components/layout/LoadingPage';
import { ConversationView } from '@/features/conversation/components/ConversationView';
import { useConversationDetail } from '@/features/conversation/hooks/useConversationDetail';
import type { ScreenProps } from '@/types/navigation';

export function ConversationScreen({ route }: ScreenProps<'Conversation'>): ReactElement {
  const detail = useConversationDetail(route.params.attemptId);
  return detail ? <ConversationView detail={detail} /> : <LoadingPage />;
}
