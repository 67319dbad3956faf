import { create } from 'zustand';
import type { QueueState } from '@/services/sync/journal';

export const useQueue = create<QueueState>(() => ({ unsent: [], pending: [], refused: [] }));
