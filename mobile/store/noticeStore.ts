import { create } from 'zustand';

export interface Notice {
  message: string;
  tone: 'accent' | 'success' | 'danger';
}

export const useNoticeStore = create<{ notice: Notice | null }>(() => ({ notice: null }));

export function showNotice(message: string, tone: Notice['tone']): void {
  useNoticeStore.setState({ notice: { message, tone } });
}

export function dismissNotice(): void {
  useNoticeStore.setState({ notice: null });
}
